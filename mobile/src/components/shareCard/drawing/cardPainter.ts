import {
  FontWeight,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  type SkCanvas,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';

import { cardColors } from '../../../styles/illustrationPalette';
import type { Shape } from '../../illustrations/shapes';
import type { CardFonts } from './cardFonts';

export interface TextStyle {
  width: number;
  fontSize: number;
  isHeavy?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Further text is replaced by an ellipsis. The default is 1. */
  maxLines?: number;
}

/** Draws on a card, in its pixels. */
export interface CardPainter {
  canvas: SkCanvas;
  layOutText(text: string, style: TextStyle): SkParagraph;
  /** Draws `text` with its top left corner at `(x, y)`. */
  drawText(text: string, x: number, y: number, style: TextStyle): void;
  fillShape(shape: Shape): void;
  strokeShape(shape: Shape, strokeWidth: number): void;
}

const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

export function createPaint(color: string, opacity?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(opacity);
  return paint;
}

export function createCardPainter(canvas: SkCanvas, fonts: CardFonts): CardPainter {
  function layOutText(text: string, style: TextStyle): SkParagraph {
    const { width, fontSize, isHeavy = false, align = 'left', maxLines = 1 } = style;
    const paragraphStyle = { textAlign: TEXT_ALIGNMENTS[align], maxLines, ellipsis: '…' };
    const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider)
      .pushStyle({
        color: Skia.Color(cardColors.text),
        fontFamilies: fonts.families,
        fontSize,
        fontStyle: { weight: isHeavy ? FontWeight.ExtraBold : FontWeight.SemiBold },
        letterSpacing: isHeavy ? -0.03 * fontSize : 0,
        heightMultiplier: 1.3,
        // Selects the Simplified Chinese forms among the system's fallback fonts.
        locale: 'zh-CN',
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }

  function drawSvgPath(svgPath: string, paint: SkPaint): void {
    const path = Skia.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error(`Invalid SVG path: ${svgPath}`);
    canvas.drawPath(path, paint);
  }

  return {
    canvas,
    layOutText,
    drawText: (text, x, y, style) => layOutText(text, style).paint(canvas, x, y),
    fillShape: ({ path, color, opacity }) => drawSvgPath(path, createPaint(color, opacity)),
    strokeShape({ path, color, opacity }, strokeWidth) {
      const paint = createPaint(color, opacity);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      drawSvgPath(path, paint);
    },
  };
}
