import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RangeNavigator } from '../../components/statistics/RangeNavigator';
import { TreeFigures } from '../../components/statistics/TreeFigures';
import { TreeScene } from '../../components/statistics/TreeScene';
import {
  Button,
  Card,
  IconButton,
  QueryView,
  Screen,
  SegmentedControl,
  Skeleton,
  StackHeader,
} from '../../components/ui';
import {
  changeRangeKind,
  containsDate,
  getCalendarRange,
  type CalendarRangeKind,
} from '../../domain/statistics/dateRange';
import { useStartFocusAction } from '../../hooks/statistics/useStartFocusAction';
import { useTreeSummary } from '../../hooks/statistics/useStatisticsQueries';
import { useIsHistoryDownloading } from '../../hooks/sync/useIsHistoryDownloading';
import { useToday } from '../../hooks/ui/useToday';

const RANGE_KINDS: CalendarRangeKind[] = ['day', 'week', 'month'];

export function FocusTreeHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const startFocusAction = useStartFocusAction();
  const [range, setRange] = useState(() => getCalendarRange('week', today));
  const query = useTreeSummary(range);
  const sessionIds = query.data?.sessionIds ?? [];
  const hasTrees = sessionIds.length > 0;
  const isHistoryDownloading = useIsHistoryDownloading();
  const skeleton = <Skeleton height={420} />;

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      disabled={!hasTrees}
      onPress={() => navigation.navigate('ShareCard', { ...range, subject: 'trees' })}
    />
  );
  const footer = hasTrees ? (
    <Button
      icon="create-outline"
      label={t('focusTreeHistory.post')}
      onPress={() => navigation.navigate('PostEditor', { sessionIds })}
    />
  ) : (
    query.isSuccess && containsDate(range, today) && <Button {...startFocusAction} />
  );
  return (
    <Screen
      header={<StackHeader title={t('focusTreeHistory.title')} actions={shareButton} />}
      footer={footer}
    >
      <SegmentedControl
        options={RANGE_KINDS.map((value) => ({
          value,
          label: t(`statistics.rangeKinds.${value}`),
        }))}
        value={range.kind as CalendarRangeKind}
        onChange={(kind) => setRange(changeRangeKind(range, kind, today))}
      />
      <QueryView query={query} skeleton={skeleton}>
        {(summary) =>
          isHistoryDownloading && !hasTrees ? (
            skeleton
          ) : (
            <Card hasPadding={false} style={styles.card}>
              <RangeNavigator range={range} onChange={setRange} />
              <TreeScene summary={summary} />
              <TreeFigures summary={summary} />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
