import { rect, rrect } from '@shopify/react-native-skia';

import type { SeriesBody } from '../../../domain/shareCard/cardContent';
import { cardColors } from '../../../styles/illustrationPalette';
import { createCirclePath, type Point } from '../../illustrations/shapes';
import { BODY_BOTTOM, BODY_TOP, CARD_MARGIN, CARD_WIDTH, CONTENT_WIDTH } from './cardLayout';
import { createPaint, type CardPainter } from './cardPainter';

/** Up to this many points each carry their value. More get an axis instead. */
const MAX_LABELLED_POINT_COUNT = 7;
const MAX_X_LABEL_COUNT = 6;
const AXIS_WIDTH = 104;
const LABEL_WIDTH = 160;
const LABEL_FONT_SIZE = 30;
const PLOT_RIGHT = CARD_WIDTH - CARD_MARGIN;
const BASELINE = BODY_BOTTOM - 54;
const PLOT_HEIGHT = 250;

function drawAxis(painter: CardPainter, axisLabels: SeriesBody['axisLabels']): void {
  ['0', ...axisLabels].forEach((label, index) => {
    const y = BASELINE - (index * PLOT_HEIGHT) / 2;
    const path = `M${CARD_MARGIN + AXIS_WIDTH} ${y}H${PLOT_RIGHT}`;
    painter.strokeShape({ path, color: cardColors.grid }, 2);
    painter.drawText(label, CARD_MARGIN, y - 18, { width: AXIS_WIDTH, fontSize: 26 });
  });
}

function drawBars(painter: CardPainter, tops: Point[], slotWidth: number): void {
  const width = Math.min(92, slotWidth * 0.68);
  const radius = Math.min(22, width / 2);
  for (const { x, y } of tops) {
    const height = Math.max(6, BASELINE - y);
    const bar = rrect(rect(x - width / 2, BASELINE - height, width, height), radius, radius);
    painter.canvas.drawRRect(bar, createPaint(y < BASELINE ? cardColors.bar : cardColors.grid));
  }
}

function drawLine(painter: CardPainter, points: Point[], hasDots: boolean): void {
  const [first] = points;
  if (!first) return;
  const path = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  painter.fillShape({ path: `${path}V${BASELINE}H${first.x}Z`, color: cardColors.area });
  painter.strokeShape({ path, color: cardColors.text }, 6);
  for (const point of hasDots ? points : points.slice(-1)) {
    painter.fillShape({ path: createCirclePath(point, 11), color: cardColors.text });
  }
}

export function drawSeries(painter: CardPainter, body: SeriesBody): void {
  const { kind, title, points, axisLabels } = body;
  const hasValueLabels = points.length <= MAX_LABELLED_POINT_COUNT;
  const plotLeft = hasValueLabels ? CARD_MARGIN : CARD_MARGIN + AXIS_WIDTH;
  const slotWidth = (PLOT_RIGHT - plotLeft) / points.length;
  const labelStep = hasValueLabels ? 1 : Math.ceil(points.length / MAX_X_LABEL_COUNT);
  const drawLabel = (label: string, x: number, y: number): void =>
    painter.drawText(label, x - LABEL_WIDTH / 2, y, {
      width: LABEL_WIDTH,
      fontSize: hasValueLabels ? LABEL_FONT_SIZE : 26,
      align: 'center',
    });

  painter.drawText(title, CARD_MARGIN, BODY_TOP, { width: CONTENT_WIDTH, fontSize: 32 });
  if (!hasValueLabels) drawAxis(painter, axisLabels);
  const tops: Point[] = [];
  points.forEach(({ label, valueLabel, height }, index) => {
    const x = plotLeft + (index + 0.5) * slotWidth;
    if (index % labelStep === 0) drawLabel(label, x, BASELINE + 16);
    if (height === null) return;
    const y = BASELINE - height * PLOT_HEIGHT;
    if (hasValueLabels && height > 0) drawLabel(valueLabel, x, y - 56);
    tops.push({ x, y });
  });
  if (kind === 'bar') drawBars(painter, tops, slotWidth);
  else drawLine(painter, tops, hasValueLabels);
}
