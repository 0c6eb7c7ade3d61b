import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeed, type FeedFilter } from '../../hooks/posts/useFeed';
import type { PostSummary } from '../../services/api/generated';
import { EmptyState, ListSkeleton, PagedList } from '../ui';
import { PostCard } from './PostCard';

interface FeedListProps {
  filter: FeedFilter;
  onClearFilter: () => void;
}

const renderPost: ListRenderItem<PostSummary> = ({ item }) => <PostCard post={item} />;
const getPostId = (post: PostSummary): string => post.id;

/** Cards are recycled among those with the same views. */
function getCardLayout(post: PostSummary): string {
  if (post.trees) return 'trees';
  return post.thumbnailUrls.length > 0 ? 'images' : 'text';
}

export function FeedList({ filter, onClearFilter }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFeed(filter);
  const scope = filter.mine ? 'mine' : 'all';

  const emptyState =
    filter.search || filter.type ? (
      <EmptyState
        icon="search-outline"
        title={t('posts.feed.noMatch.title')}
        message={t('posts.feed.noMatch.message')}
        action={{
          label: t('posts.feed.noMatch.action'),
          variant: 'secondary',
          onPress: onClearFilter,
        }}
      />
    ) : (
      <EmptyState
        icon="book-outline"
        title={t(`posts.feed.empty.${scope}.title`)}
        message={t(`posts.feed.empty.${scope}.message`)}
        action={{
          label: t('posts.feed.empty.action'),
          onPress: () => navigation.navigate('PostEditor', {}),
        }}
      />
    );

  return (
    <PagedList
      testID="feed"
      query={query}
      renderItem={renderPost}
      keyExtractor={getPostId}
      getItemType={getCardLayout}
      emptyState={emptyState}
      errorTitle={t('posts.feed.loadError')}
      skeleton={<ListSkeleton variant="cards" />}
    />
  );
}
