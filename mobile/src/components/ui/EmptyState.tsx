import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '../../services/api/errors';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon, on a green disc 148 points wide. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon = 'sparkles-outline',
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <View style={[styles.disc, illustration ? styles.illustrationDisc : styles.iconDisc]}>
        {illustration ?? <Icon name={icon} size={48} color="accent" />}
      </View>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({ error, title, isRetrying, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title ?? t('common.loadError.title')}
      message={
        getErrorCode(error) === 'network' ? t('common.loadError.offline') : getErrorMessage(error)
      }
      action={{
        label: t('common.actions.retry'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

const useStyles = createStyles((palette) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  iconDisc: { width: 112, height: 112, backgroundColor: palette.accentContainer },
  illustrationDisc: { width: 148, height: 148, backgroundColor: palette.successContainer },
  text: { maxWidth: 300 },
}));
