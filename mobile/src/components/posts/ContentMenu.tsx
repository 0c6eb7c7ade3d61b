import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { ReportSheet } from '../moderation/ReportSheet';
import { ActionSheet, ConfirmDialog, type SheetAction } from '../ui';

interface ContentMenuProps {
  targetType: 'post' | 'comment';
  target: { id: string; author: { id: string } };
  isVisible: boolean;
  isDeleting: boolean;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Edit and Delete for the author of a post or comment, and Report for everyone else. */
export function ContentMenu({
  targetType,
  target,
  isVisible,
  isDeleting,
  onEdit,
  onDelete,
  onClose,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser().id === target.author.id;
  const [step, setStep] = useState<'delete' | 'report' | null>(null);

  const authorActions: SheetAction[] = [
    { title: t('common.actions.edit'), icon: 'create-outline', onPress: onEdit },
    {
      title: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setStep('delete'),
    },
  ];
  const readerActions: SheetAction[] = [
    { title: t('posts.menu.report'), icon: 'flag-outline', onPress: () => setStep('report') },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={t(`posts.menu.${targetType}.title`)}
        actions={isAuthor ? authorActions : readerActions}
        onClose={onClose}
      />
      <ConfirmDialog
        isDestructive
        isVisible={step === 'delete'}
        title={t(`posts.menu.${targetType}.deleteTitle`)}
        message={t(`posts.menu.${targetType}.deleteMessage`)}
        confirmLabel={t('common.actions.delete')}
        isLoading={isDeleting}
        onConfirm={onDelete}
        onCancel={() => setStep(null)}
      />
      <ReportSheet
        target={step === 'report' ? { targetType, targetId: target.id } : null}
        onDismiss={() => setStep(null)}
      />
    </>
  );
}
