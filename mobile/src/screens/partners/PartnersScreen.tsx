import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusLeaderboard } from '../../components/leaderboards/FocusLeaderboard';
import { MatchFilterBar, type MatchFilters } from '../../components/partners/MatchFilterBar';
import { MatchList } from '../../components/partners/MatchList';
import { StudyingNowList } from '../../components/presence/StudyingNowList';
import { Chip, ChipRow, Screen, SegmentedControl, StackHeader } from '../../components/ui';
import { LeaderboardScope } from '../../services/api/generated';

const TABS = ['match', 'presence', 'leaderboard'] as const;

type Tab = (typeof TABS)[number];

export function PartnersScreen({
  route,
}: StaticScreenProps<{ tab?: Tab } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS.find((name) => name === route.params?.tab) ?? 'match');
  const [filters, setFilters] = useState<MatchFilters>({});
  const [scope, setScope] = useState<LeaderboardScope>('partners');

  const header = (
    <>
      <StackHeader title={t('partners.title')} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`partners.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'match' && <MatchFilterBar filters={filters} onChange={setFilters} />}
      {tab === 'leaderboard' && (
        <ChipRow>
          {Object.values(LeaderboardScope).map((value) => (
            <Chip
              key={value}
              label={t(`leaderboards.scopes.${value}`)}
              isSelected={value === scope}
              onPress={() => setScope(value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return (
    <Screen isScrollable={false} header={header}>
      {tab === 'match' && <MatchList filters={filters} onClearFilters={() => setFilters({})} />}
      {tab === 'presence' && <StudyingNowList onFindPartners={() => setTab('match')} />}
      {tab === 'leaderboard' && <FocusLeaderboard key={scope} scope={scope} />}
    </Screen>
  );
}
