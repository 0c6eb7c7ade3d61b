import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import type { LocalDate } from '../../domain/dates/localDate';
import type { HeatmapCell } from '../../domain/statistics/heatmap';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { Palette } from '../../styles/palette';
import { usePalette } from '../../styles/theme';
import { FONT_FAMILY } from '../../styles/tokens';

interface HeatmapGridProps {
  /** Consecutive dates of at most half a year. */
  cells: HeatmapCell[];
  width: number;
  selectedDate: LocalDate | undefined;
  onSelect: (localDate: LocalDate) => void;
}

const COLUMN_COUNT = 28;
const MONTH_LABEL_HEIGHT = 18;
const CELL_GAP = 2;
const CORNER_RADIUS = 2.5;

/** Returns the fill of each heatmap level. */
export function getLevelFills(palette: Palette): { color: string; opacity: number }[] {
  return [
    { color: palette.surfaceVariant, opacity: 1 },
    ...[0.25, 0.48, 0.72, 1].map((opacity) => ({ color: palette.accent, opacity })),
  ];
}

export function HeatmapGrid({
  cells,
  width,
  selectedDate,
  onSelect,
}: HeatmapGridProps): ReactElement {
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const pitch = width / COLUMN_COUNT;
  const firstColumn = cells[0]?.column ?? 0;
  const getLeft = ({ column }: HeatmapCell): number => (column - firstColumn) * pitch + 1;

  /** One path for many cells is several times faster to draw than a view or shape for each. */
  function createCellsPath(pathCells: HeatmapCell[]): string {
    const radius = CORNER_RADIUS;
    const side = pitch - CELL_GAP - 2 * radius;
    const outline =
      `h${side}q${radius} 0 ${radius} ${radius}v${side}q0 ${radius} ${-radius} ${radius}` +
      `h${-side}q${-radius} 0 ${-radius} ${-radius}v${-side}q0 ${-radius} ${radius} ${-radius}Z`;
    return pathCells
      .map(
        (cell) => `M${getLeft(cell) + radius} ${MONTH_LABEL_HEIGHT + cell.row * pitch}${outline}`,
      )
      .join('');
  }

  function selectTappedCell({ nativeEvent }: GestureResponderEvent): void {
    const column = firstColumn + Math.floor(nativeEvent.locationX / pitch);
    const row = Math.floor((nativeEvent.locationY - MONTH_LABEL_HEIGHT) / pitch);
    const tappedCell = cells.find((cell) => cell.column === column && cell.row === row);
    if (tappedCell) onSelect(tappedCell.localDate);
  }

  return (
    <View
      style={styles.touchArea}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTappedCell}
    >
      <Svg width={width} height={MONTH_LABEL_HEIGHT + 7 * pitch}>
        {cells
          .filter(({ localDate }) => localDate.endsWith('-01'))
          .map((cell) => (
            <SvgText
              key={cell.localDate}
              x={getLeft(cell)}
              y={12}
              fontSize={11}
              fontFamily={FONT_FAMILY}
              fill={palette.textSecondary}
            >
              {formatDate(cell.localDate, 'month')}
            </SvgText>
          ))}
        {getLevelFills(palette).map(({ color, opacity }, level) => (
          <Path
            key={level}
            d={createCellsPath(cells.filter((cell) => cell.level === level))}
            fill={color}
            fillOpacity={opacity}
          />
        ))}
        <Path
          d={createCellsPath(cells.filter(({ localDate }) => localDate === selectedDate))}
          fill="none"
          stroke={palette.text}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ touchArea: { pointerEvents: 'box-only' } });
