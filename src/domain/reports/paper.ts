import type { CountryCode } from '@/lib/api/types';

export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

/** A whole HTML document and the paper that it was laid out for. */
export interface Report {
  html: string;
  paperSize: PaperSize;
}

export const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };
export const PAGE_MARGIN_PT = 40;

export function getPaperSize(country: CountryCode): PaperSize {
  return country === 'US' || country === 'CA' ? LETTER : A4;
}

/** Returns report.html with its size and margins as the `@page` rule that Chromium reads. */
export function addPageRule({ html, paperSize }: Report): string {
  const size = `${paperSize.widthPt}pt ${paperSize.heightPt}pt`;
  return html.replace(
    '</head>',
    `<style>@page { size: ${size}; margin: ${PAGE_MARGIN_PT}pt; }</style></head>`,
  );
}
