import type { Rectangle } from './roomPageProtocol';

export interface Size {
  width: number;
  height: number;
}

export const TILES_PER_PAGE = 6;
const TILE_GAP = 8;

export function getPageCount(memberCount: number): number {
  return Math.max(Math.ceil(memberCount / TILES_PER_PAGE), 1);
}

export function getPageItems<Item>(items: Item[], pageIndex: number): Item[] {
  return items.slice(pageIndex * TILES_PER_PAGE, (pageIndex + 1) * TILES_PER_PAGE);
}

/** Stacks one or two tiles, and puts more in two columns. A last tile alone in its row is centred. */
export function getTileBounds(tileIndex: number, tileCount: number, stage: Size): Rectangle {
  const columnCount = tileCount > 2 ? 2 : 1;
  const rowCount = Math.ceil(tileCount / columnCount);
  const width = (stage.width - TILE_GAP * (columnCount - 1)) / columnCount;
  const height = (stage.height - TILE_GAP * (rowCount - 1)) / rowCount;
  const columnIndex = tileIndex % columnCount;
  const isAloneInRow = tileIndex === tileCount - 1 && columnIndex === 0;
  return {
    left: isAloneInRow ? (stage.width - width) / 2 : columnIndex * (width + TILE_GAP),
    top: Math.floor(tileIndex / columnCount) * (height + TILE_GAP),
    width,
    height,
  };
}
