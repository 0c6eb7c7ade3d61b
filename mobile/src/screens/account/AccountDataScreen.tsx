import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import {
  Banner,
  Button,
  Card,
  Column,
  ConfirmDialog,
  Icon,
  ListCard,
  ListRow,
  OfflineBanner,
  Row,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components/ui';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useExportData } from '../../hooks/account/useExportData';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { getErrorMessage } from '../../services/api/errors';
import { showErrorToast } from '../../store/toastStore';

const EXPORT_OPTIONS = [
  { format: 'json', icon: 'document-text-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

const DELETION_EFFECTS = [
  { name: 'studyData', icon: 'timer-outline' },
  { name: 'posts', icon: 'book-outline' },
  { name: 'rooms', icon: 'videocam-outline' },
  { name: 'devices', icon: 'phone-portrait-outline' },
] as const;

export function AccountDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const dataExport = useExportData();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    deletion.mutate(undefined, {
      onError(error) {
        setIsConfirming(false);
        showErrorToast(error);
      },
    });
  }

  return (
    <Screen header={<StackHeader title={t('account.title')} />}>
      <OfflineBanner message={t('account.offline')} />

      <SectionHeader variant="label" title={t('account.export.title')} />
      <ListCard>
        {EXPORT_OPTIONS.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`account.export.${format}.title`)}
            subtitle={t(`account.export.${format}.description`)}
            trailing={
              dataExport.isPending && dataExport.variables === format ? (
                <ActivityIndicator size={18} aria-label={t('common.loading')} />
              ) : (
                <Icon name="share-outline" color="textSecondary" />
              )
            }
            disabled={dataExport.isPending}
            onPress={() => dataExport.mutate(format)}
          />
        ))}
      </ListCard>
      {dataExport.isError && (
        <Banner
          tone="error"
          message={getErrorMessage(dataExport.error)}
          action={{
            label: t('common.actions.retry'),
            onPress: () => dataExport.mutate(dataExport.variables),
          }}
        />
      )}

      <SectionHeader variant="label" title={t('account.deletion.title')} />
      <Card>
        <Column gap="lg">
          <Text variant="bodyStrong">{t('account.deletion.warning')}</Text>
          {DELETION_EFFECTS.map(({ name, icon }) => (
            <Row key={name} gap="md" align="flex-start">
              <Icon name={icon} color="textSecondary" />
              <Column fill>
                <Text color="textSecondary">{t(`account.deletion.effects.${name}`)}</Text>
              </Column>
            </Row>
          ))}
          <Button
            variant="danger"
            label={t('account.deletion.start')}
            onPress={() => setIsConfirming(true)}
          />
        </Column>
      </Card>

      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={deletion.isPending}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.cancel')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(deletion.isPending)}
      />
    </Screen>
  );
}
