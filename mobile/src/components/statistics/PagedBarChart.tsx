import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { RangeStatistics } from '../../domain/statistics/rangeStatistics';
import {
  createAxis,
  createBarPages,
  findLastCreditedPageIndex,
  type Bucket,
} from '../../domain/statistics/series';
import { useCardWidth } from '../../hooks/statistics/useChartTheme';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { IconButton, Row, Text } from '../ui';
import { BucketBarChart } from './BucketBarChart';

interface PagedBarChartProps {
  statistics: RangeStatistics;
  height: number;
}

/**
 * Bars by day, which scroll a month at a time when there are many. One SVG of 366 bars would be
 * slow to draw, and wider than the largest bitmap that Android allows a view.
 */
export function PagedBarChart({ statistics, height }: PagedBarChartProps): ReactElement {
  const { t } = useTranslation();
  const pages = useMemo(() => createBarPages(statistics), [statistics]);
  const axis = useMemo(() => createAxis(pages.flat()), [pages]);
  const title = t(`statistics.seriesTitles.${statistics.hourlySeconds ? 'hour' : 'day'}`);
  const renderPage = (buckets: Bucket[]): ReactElement => (
    <BucketBarChart title={title} buckets={buckets} axis={axis} height={height} />
  );
  if (pages.length === 1) return renderPage(pages.flat());
  const { start, end } = statistics.range;
  return <MonthPager key={start + end} pages={pages} renderPage={renderPage} />;
}

interface MonthPagerProps {
  pages: Bucket[][];
  renderPage: (buckets: Bucket[]) => ReactElement;
}

function MonthPager({ pages, renderPage }: MonthPagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const width = useCardWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  // A fraction while scrolling. Only the one or two pages that it touches are drawn.
  const [position, setPosition] = useState(() => findLastCreditedPageIndex(pages));
  const pageIndex = Math.round(position);
  const firstBucket = pages[pageIndex]?.[0];

  function showPage(index: number): void {
    setPosition(index);
    scrollViewRef.current?.scrollTo({ x: index * width, animated: false });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = Math.round((100 * nativeEvent.contentOffset.x) / width) / 100;
    setPosition(Math.min(pages.length - 1, Math.max(0, offset)));
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={trackScroll}
        onContentSizeChange={() => showPage(pageIndex)}
      >
        {pages.map((buckets, index) => (
          <View key={index} style={{ width }}>
            {Math.abs(index - position) < 1 && renderPage(buckets)}
          </View>
        ))}
      </ScrollView>
      <Row justify="center" gap="sm">
        <IconButton
          variant="plain"
          icon="caret-back"
          label={t('common.calendar.previousMonth')}
          disabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
        />
        <Text variant="captionStrong" color="textSecondary" aria-live="polite">
          {firstBucket && 'start' in firstBucket && formatDate(firstBucket.start, 'monthYear')}
        </Text>
        <IconButton
          variant="plain"
          icon="caret-forward"
          label={t('common.calendar.nextMonth')}
          disabled={pageIndex === pages.length - 1}
          onPress={() => showPage(pageIndex + 1)}
        />
      </Row>
    </View>
  );
}
