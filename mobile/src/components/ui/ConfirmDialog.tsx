import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Overlay label={title} style={styles.position} onDismiss={onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onCancel}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles((palette) => ({
  position: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));
