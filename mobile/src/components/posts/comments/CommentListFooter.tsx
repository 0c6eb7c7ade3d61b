import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { CommentResponse } from '../../../services/api/generated';
import { Banner, Text } from '../../ui';

interface CommentListFooterProps {
  query: UseInfiniteQueryResult<CommentResponse[], unknown>;
}

/** The loading, retry and empty states of a post's comments. */
export function CommentListFooter({ query }: CommentListFooterProps): ReactElement | null {
  const { t } = useTranslation();
  if (query.isPending || query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} />;
  }
  if (query.isError) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <Banner
        message={t('posts.comments.loadError')}
        action={{ label: t('common.actions.retry'), onPress: () => void retry() }}
      />
    );
  }
  if (query.data.length > 0) return null;
  return (
    <Text color="textSecondary" align="center">
      {t('posts.comments.empty')}
    </Text>
  );
}
