import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CheckInTimeRanking,
  StreakRanking,
  type RankingBoard,
} from '../../components/checkIns/CheckInRankings';
import { Screen, SegmentedControl, StackHeader } from '../../components/ui';

const BOARDS: RankingBoard[] = ['wake', 'sleep', 'streak'];

type CheckInRankingsScreenProps = StaticScreenProps<{ board?: RankingBoard } | undefined>;

export function CheckInRankingsScreen({ route }: CheckInRankingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const [board, setBoard] = useState(
    BOARDS.find((option) => option === route.params?.board) ?? 'wake',
  );
  const header = (
    <>
      <StackHeader title={t('checkIns.rankings.title')} />
      <SegmentedControl
        options={BOARDS.map((value) => ({ value, label: t(`checkIns.rankings.boards.${value}`) }))}
        value={board}
        onChange={setBoard}
      />
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {board === 'streak' ? <StreakRanking /> : <CheckInTimeRanking key={board} kind={board} />}
    </Screen>
  );
}
