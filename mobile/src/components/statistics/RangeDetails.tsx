import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RangeStatistics } from '../../domain/statistics/rangeStatistics';
import { useToday } from '../../hooks/ui/useToday';
import { ListCard, ListRow } from '../ui';
import { FocusHours } from './FocusHours';
import { TodoBreakdown } from './TodoBreakdown';
import { YearHeatmap } from './YearHeatmap';

interface RangeDetailsProps {
  statistics: RangeStatistics;
}

/** The sections below the chart. */
export const RangeDetails = memo(function RangeDetails({
  statistics,
}: RangeDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { range, totalSeconds } = statistics;
  const historyParams = range.end < today ? { endDate: range.end } : undefined;
  return (
    <>
      {totalSeconds > 0 && (
        <>
          <TodoBreakdown statistics={statistics} />
          <FocusHours interval={range} />
        </>
      )}
      <YearHeatmap year={range.end.slice(0, 4)} />
      <ListCard>
        <ListRow
          icon="time-outline"
          title={t('sessionHistory.title')}
          subtitle={t('statistics.historyHint')}
          onPress={() => navigation.navigate('SessionHistory', historyParams)}
        />
        <ListRow
          icon="leaf-outline"
          title={t('focusTreeHistory.title')}
          subtitle={t('statistics.treesHint')}
          onPress={() => navigation.navigate('FocusTreeHistory')}
        />
      </ListCard>
    </>
  );
});
