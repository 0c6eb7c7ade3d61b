import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../store/toastStore';
import { Button, Sheet, Text } from '../ui';

interface PhotoPermissionSheetProps {
  isVisible: boolean;
  onShare: () => void;
  onClose: () => void;
}

/** Explains a denied photo permission, and offers the two ways forward. */
export function PhotoPermissionSheet({
  isVisible,
  onShare,
  onClose,
}: PhotoPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('shareCard.permission.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('shareCard.permission.share')}
            onPress={() => {
              onClose();
              onShare();
            }}
          />
          <Button
            variant="secondary"
            label={t('common.actions.openSettings')}
            onPress={() => {
              onClose();
              photoLibrary.openSettings().catch(showErrorToast);
            }}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('shareCard.permission.message')}</Text>
    </Sheet>
  );
}
