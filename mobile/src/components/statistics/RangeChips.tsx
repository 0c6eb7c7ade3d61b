import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeRangeKind, RANGE_KINDS, type DateRange } from '../../domain/statistics/dateRange';
import { useToday } from '../../hooks/ui/useToday';
import { Chip, ChipRow, Row } from '../ui';
import { CustomRangeSheet } from './CustomRangeSheet';

interface RangeChipsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeChips({ range, onChange }: RangeChipsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  return (
    <>
      <ChipRow>
        {/* The narrow gap lets the next chip show at the edge of common phones, as a hint to scroll. */}
        <Row gap="xs">
          {RANGE_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`statistics.rangeKinds.${kind}`)}
              isSelected={kind === range.kind}
              onPress={() =>
                kind === 'custom'
                  ? setIsChoosingDates(true)
                  : onChange(changeRangeKind(range, kind, today))
              }
            />
          ))}
        </Row>
      </ChipRow>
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
