import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/network/useIsOnline';
import { usePresences } from '../../hooks/presence/usePresences';
import { useSocketId } from '../../hooks/realtime/useSocketId';
import { listFolloweesInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { PartnerRow } from '../partners/PartnerRow';
import { UserProfileSheet } from '../partners/UserProfileSheet';
import { Banner, Card, EmptyState, PagedList, QueryView, SectionHeader, Skeleton } from '../ui';
import { StudyingNowCard } from './StudyingNowCard';

/** The partners who are studying now, above the list of all partners. */
export function StudyingNowList({ onFindPartners }: { onFindPartners: () => void }): ReactElement {
  const { t } = useTranslation();
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const isOnline = useIsOnline();
  const isConnected = useSocketId() !== null;
  const presences = usePresences();
  const followees = useInfiniteQuery({ ...listFolloweesInfiniteOptions(), ...KEYSET_PAGING });
  const hasFollowees = Boolean(followees.data?.pages[0]?.items.length);

  const header = hasFollowees && (
    <>
      {isOnline && !isConnected && (
        <Banner icon="sync-outline" message={t('common.reconnecting')} />
      )}
      <QueryView query={presences} skeleton={<Skeleton height={132} />}>
        {({ items }) => <StudyingNowCard presences={items} onOpenUser={setOpenUserId} />}
      </QueryView>
      <SectionHeader variant="label" title={t('partners.presence.allPartners')} />
    </>
  );
  return (
    <>
      <PagedList
        query={followees}
        header={header}
        errorTitle={t('partners.presence.errorTitle')}
        emptyState={
          <EmptyState
            icon="pulse-outline"
            title={t('partners.presence.empty.title')}
            message={t('partners.presence.empty.message')}
            action={{ label: t('partners.presence.empty.action'), onPress: onFindPartners }}
          />
        }
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <Card>
            <PartnerRow profile={item} onPress={() => setOpenUserId(item.user.id)} />
          </Card>
        )}
      />
      <UserProfileSheet userId={openUserId} onDismiss={() => setOpenUserId(null)} />
    </>
  );
}
