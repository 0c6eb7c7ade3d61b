import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveMember } from '../../hooks/coStudy/useCoStudy';
import { useCoStudyRequest } from '../../hooks/coStudy/useCoStudyRequest';
import type { CoStudyDetail, UserSummary } from '../../services/api/generated';
import {
  listFolloweesInfiniteOptions,
  listMatchesInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { KEYSET_PAGING } from '../../services/api/pagination';
import { showErrorToast } from '../../store/toastStore';
import { PartnerRow } from '../partners/PartnerRow';
import { Button, EmptyState, QueryView, SegmentedControl, Sheet, Tag } from '../ui';

const SOURCES = ['partners', 'matches'] as const;

interface InviteSheetProps {
  coStudy: CoStudyDetail;
  onClose: () => void;
}

export function InviteSheet({ coStudy, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pickedSource, setPickedSource] = useState<(typeof SOURCES)[number]>();
  const followees = useInfiniteQuery({ ...listFolloweesInfiniteOptions(), ...KEYSET_PAGING });
  const followsNobody = followees.data?.pages[0]?.items.length === 0;
  const source = pickedSource ?? (followsNobody ? 'matches' : 'partners');
  const matches = useInfiniteQuery({
    ...listMatchesInfiniteOptions(),
    ...KEYSET_PAGING,
    enabled: source === 'matches',
  });
  const query = source === 'matches' ? matches : followees;
  const profiles = query.data?.pages.flatMap((page) => page.items);

  return (
    <Sheet isVisible title={t('coStudy.lobby.invite')} onClose={onClose}>
      <SegmentedControl
        options={SOURCES.map((value) => ({ value, label: t(`coStudy.invite.${value}`) }))}
        value={source}
        onChange={setPickedSource}
      />
      <QueryView<unknown> query={query}>
        {() =>
          profiles?.length ? (
            profiles.map((profile) => (
              <PartnerRow
                key={profile.user.id}
                profile={profile}
                trailing={<InviteButton coStudy={coStudy} user={profile.user} />}
              />
            ))
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('coStudy.invite.empty.title')}
              message={t('coStudy.invite.empty.message')}
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('coStudy.invite.more')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

interface InviteButtonProps {
  coStudy: CoStudyDetail;
  user: UserSummary;
}

function InviteButton({ coStudy, user }: InviteButtonProps): ReactElement {
  const { t } = useTranslation();
  const invite = useCoStudyRequest('costudy:invite', { onError: showErrorToast });
  if (isActiveMember(coStudy, user.id)) {
    return <Tag tone="success" icon="checkmark" label={t('coStudy.invite.joined')} />;
  }
  if (coStudy.inviteeIds.includes(user.id)) return <Tag label={t('coStudy.invite.invited')} />;
  return (
    <Button
      size="small"
      label={t('coStudy.invite.action')}
      aria-label={t('coStudy.invite.actionLabel', { name: user.nickname })}
      disabled={invite.isPending}
      onPress={() => invite.mutate({ coStudyId: coStudy.id, userId: user.id })}
    />
  );
}
