import { ImageFormat, loadData, Skia, type SkImage } from '@shopify/react-native-skia';

import type { CardContent, QuoteBody, TreesBody } from '../../../domain/shareCard/cardContent';
import { createIslandLayers, ISLAND_SIZE } from '../../illustrations/islandLayers';
import { WALLPAPERS, type WallpaperName } from '../../illustrations/wallpapers';
import { loadCardFonts, type CardFonts } from './cardFonts';
import {
  BODY_BOTTOM,
  BODY_TOP,
  CARD_HEIGHT,
  CARD_MARGIN,
  CARD_WIDTH,
  CONTENT_WIDTH,
} from './cardLayout';
import { createCardPainter, type CardPainter, type TextStyle } from './cardPainter';
import { drawBackground, getWallpaperScrim, PHOTO_SCRIM } from './drawBackground';
import { drawPie } from './drawPie';
import { drawSeries } from './drawSeries';

export type CardBackground = { wallpaper: WallpaperName } | { photoUri: string };

export interface Card {
  content: CardContent;
  background: CardBackground;
  appName: string;
}

export interface CardRenderer {
  renderPng(card: Card): Promise<Uint8Array>;
  /** Returns a data URI. It holds a JPEG, which is much faster to encode than a PNG. */
  renderPreview(card: Card): Promise<string>;
}

const HEADLINE_FONT_SIZE = 144;
const FOOTER_CENTER_Y = 1496;
const APP_NAME_WIDTH = 230;
const QUOTE_FONT_SIZES = [58, 50, 44, 38];
const PREVIEW_JPEG_QUALITY = 88;

function drawHeader(painter: CardPainter, { eyebrow, headline }: CardContent): void {
  painter.drawText(eyebrow, CARD_MARGIN, 80, { width: CONTENT_WIDTH, fontSize: 44 });
  const style = { width: 10 * CARD_WIDTH, fontSize: HEADLINE_FONT_SIZE, isHeavy: true };
  const naturalWidth = painter.layOutText(headline, style).getLongestLine();
  const fontSize = Math.floor(HEADLINE_FONT_SIZE * Math.min(1, CONTENT_WIDTH / naturalWidth));
  painter.drawText(headline, CARD_MARGIN - 4, 136, { ...style, fontSize });
}

function drawFooter(painter: CardPainter, footer: string, appName: string): void {
  const drawCentered = (text: string, x: number, style: TextStyle): void => {
    const paragraph = painter.layOutText(text, style);
    paragraph.paint(painter.canvas, x, FOOTER_CENTER_Y - paragraph.getHeight() / 2);
  };
  const footerWidth = CONTENT_WIDTH - APP_NAME_WIDTH;
  const footerStyle = { width: footerWidth, fontSize: 36, maxLines: 2 };
  const isWrapped = painter.layOutText(footer, footerStyle).getLineMetrics().length > 1;
  drawCentered(isWrapped ? footer.replace(' · ', '\n') : footer, CARD_MARGIN, {
    ...footerStyle,
    fontSize: isWrapped ? 31 : 36,
  });
  drawCentered(appName, CARD_MARGIN + footerWidth, {
    width: APP_NAME_WIDTH,
    fontSize: 42,
    isHeavy: true,
    align: 'right',
  });
}

function drawQuote(painter: CardPainter, { text, author }: QuoteBody): void {
  const style = { width: CONTENT_WIDTH, align: 'center', maxLines: 7 } as const;
  const authorHeight = author ? 64 : 0;
  const maxHeight = BODY_BOTTOM - BODY_TOP - authorHeight;
  const paragraphs = QUOTE_FONT_SIZES.map((fontSize) =>
    painter.layOutText(text, { ...style, fontSize }),
  );
  const quote = paragraphs.reduce((chosen, smaller) =>
    chosen.getHeight() <= maxHeight ? chosen : smaller,
  );
  const top = BODY_TOP + (maxHeight - quote.getHeight()) / 2;
  quote.paint(painter.canvas, CARD_MARGIN, top);
  if (author) {
    const authorStyle = { ...style, fontSize: 34, maxLines: 1 };
    painter.drawText(author, CARD_MARGIN, top + quote.getHeight() + 20, authorStyle);
  }
}

function drawTrees({ canvas, fillShape }: CardPainter, { trees }: TreesBody): void {
  const left = (CARD_WIDTH - ISLAND_SIZE.width) / 2;
  const top = BODY_BOTTOM - ISLAND_SIZE.height;
  for (const { x, y, scale, shapes } of createIslandLayers(trees)) {
    canvas.save();
    canvas.translate(left + x, top + y);
    canvas.scale(scale, scale);
    shapes.forEach(fillShape);
    canvas.restore();
  }
}

function drawBody(painter: CardPainter, body: NonNullable<CardContent['body']>): void {
  switch (body.kind) {
    case 'bar':
    case 'line':
      return drawSeries(painter, body);
    case 'pie':
      return drawPie(painter, body);
    case 'quote':
      return drawQuote(painter, body);
    case 'trees':
      return drawTrees(painter, body);
  }
}

async function renderCard<Output>(
  { content, background, appName }: Card,
  fonts: CardFonts,
  encodeImage: (image: SkImage) => Output,
): Promise<Output> {
  const isPhoto = 'photoUri' in background;
  const source = isPhoto ? background.photoUri : WALLPAPERS[background.wallpaper];
  const picture = await loadData(source, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!picture) throw new Error(`Cannot decode the background ${JSON.stringify(background)}`);
  const surface = Skia.Surface.Make(CARD_WIDTH, CARD_HEIGHT);
  if (!surface) throw new Error(`Cannot allocate a ${CARD_WIDTH} × ${CARD_HEIGHT} surface`);

  const painter = createCardPainter(surface.getCanvas(), fonts);
  drawBackground(
    painter.canvas,
    picture,
    isPhoto ? PHOTO_SCRIM : getWallpaperScrim(background.wallpaper),
  );
  drawHeader(painter, content);
  if (content.body) drawBody(painter, content.body);
  drawFooter(painter, content.footer, appName);

  const image = surface.makeImageSnapshot();
  const output = encodeImage(image);
  // Each holds about 7 MB of pixels outside the JavaScript heap.
  [image, surface, picture].forEach((resource) => resource.dispose());
  return output;
}

export async function createCardRenderer(fallbackFonts: readonly number[]): Promise<CardRenderer> {
  const fonts = await loadCardFonts(fallbackFonts);
  return {
    renderPng: (card) => renderCard(card, fonts, (image) => image.encodeToBytes(ImageFormat.PNG)),
    renderPreview: (card) =>
      renderCard(card, fonts, (image) => {
        const base64 = image.encodeToBase64(ImageFormat.JPEG, PREVIEW_JPEG_QUALITY);
        return `data:image/jpeg;base64,${base64}`;
      }),
  };
}
