// WebKit does not repeat a table's header after a page break, so long tables are split beforehand.
import { sumBy } from '@/domain/arrays';
import { PAGE_MARGIN_PT, type PaperSize } from './paper';

// WebKit's print scale. Chromium's is 1.33, so what fits a page here fits there too.
const PX_PER_PT = 1.25;
// The width of a typical capital at 11px, so that estimates err towards more lines.
const CHARACTER_WIDTH_PX = 7.2;
const FIRST_WIDE_CHARACTER = '\u2E80';

export function getContentSize({ widthPt, heightPt }: PaperSize): {
  widthPx: number;
  heightPx: number;
} {
  return {
    widthPx: (widthPt - 2 * PAGE_MARGIN_PT) * PX_PER_PT,
    heightPx: (heightPt - 2 * PAGE_MARGIN_PT) * PX_PER_PT,
  };
}

export function estimateLineCount(text: string, widthPx: number): number {
  const widthUnits = sumBy([...text], (character) => (character >= FIRST_WIDE_CHARACTER ? 2 : 1));
  return Math.ceil((widthUnits * CHARACTER_WIDTH_PX) / widthPx);
}

/** Returns at least one page. firstPageOffsetPx is the height of what precedes the first row. */
export function paginateRows<Row extends { heightPx: number }>(
  rows: readonly Row[],
  pageHeightPx: number,
  firstPageOffsetPx: number,
): Row[][] {
  const pages: Row[][] = [[]];
  let usedPx = firstPageOffsetPx;
  for (const row of rows) {
    if (usedPx + row.heightPx > pageHeightPx) {
      pages.push([]);
      usedPx = 0;
    }
    pages[pages.length - 1].push(row);
    usedPx += row.heightPx;
  }
  return pages;
}
