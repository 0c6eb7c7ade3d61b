import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/tokens';
import { EmptyState } from './EmptyState';

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.actions.retry'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: palette.background },
}));
