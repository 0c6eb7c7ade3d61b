import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { changeRangeKind, RANGE_KINDS, type DateRange } from '../../domain/statistics/dateRange';
import { useToday } from '../../hooks/ui/useToday';
import { Chip, ChipGroup, ChipRow, Row } from '../ui';
import { CustomRangeSheet } from './CustomRangeSheet';

interface RangeChipsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Below this width no further chip shows at the edge of a scrolling row, so the chips wrap. */
const MIN_SCROLLING_WINDOW_WIDTH = 340;

export function RangeChips({ range, onChange }: RangeChipsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { width } = useWindowDimensions();
  const chips = RANGE_KINDS.map((kind) => (
    <Chip
      key={kind}
      label={t(`statistics.rangeKinds.${kind}`)}
      isSelected={kind === range.kind}
      onPress={() =>
        kind === 'custom' ? setIsChoosingDates(true) : onChange(changeRangeKind(range, kind, today))
      }
    />
  ));
  return (
    <>
      {width < MIN_SCROLLING_WINDOW_WIDTH ? (
        <ChipGroup>{chips}</ChipGroup>
      ) : (
        <ChipRow>
          {/* The narrow gap lets the next chip show at the edge of common phones, as a hint to scroll. */}
          <Row gap="xs">{chips}</Row>
        </ChipRow>
      )}
      {isChoosingDates && (
        <CustomRangeSheet
          initialInterval={range}
          onApply={(interval) => onChange({ kind: 'custom', ...interval })}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
