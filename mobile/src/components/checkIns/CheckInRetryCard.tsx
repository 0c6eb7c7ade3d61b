import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Text } from '../ui';

interface CheckInRetryCardProps {
  title: string;
  message: string;
  /** The query that "Try again" refetches. */
  query: Pick<UseQueryResult, 'isFetching' | 'refetch'>;
}

/** Stands in for the check-in button while the server is unreachable or the clock is wrong. */
export function CheckInRetryCard({ title, message, query }: CheckInRetryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="lg">
        <Column role="alert" gap="sm">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        <Button
          icon="refresh"
          label={t('common.actions.retry')}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </Column>
    </Card>
  );
}
