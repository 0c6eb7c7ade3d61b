import { useState, type ReactElement } from 'react';

import { FeedHeader } from '../../components/posts/FeedHeader';
import { FeedList } from '../../components/posts/FeedList';
import { FocusGate } from '../../components/timer/FocusGate';
import { Screen } from '../../components/ui';
import { useDebouncedText } from '../../hooks/posts/useDebouncedText';
import type { FeedFilter } from '../../hooks/posts/useFeed';

export function NotesFeedScreen(): ReactElement {
  const [filter, setFilter] = useState<FeedFilter>({});
  const search = useDebouncedText(filter.search?.trim() ?? '');
  const appliedFilter = { ...filter, search: search || undefined };
  return (
    <FocusGate>
      <Screen isScrollable={false} header={<FeedHeader filter={filter} onChange={setFilter} />}>
        <FeedList
          // Each filter's list starts at its top.
          key={JSON.stringify([filter.categoryId, filter.mine, filter.type, search])}
          filter={appliedFilter}
          onClearFilter={() => setFilter({})}
        />
      </Screen>
    </FocusGate>
  );
}
