import { LOGO_PATHS } from '@/constants/logo';
import { ARTWORK_COLORS } from '@/constants/theme';
import { html, type Markup } from './markup';
import type { PaperSize, Report } from './paper';
import { REPORT_STYLES } from './reportStyles';

const LOGO = html`<svg width="28" height="28" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="16" fill="${ARTWORK_COLORS.darkTeal}" />
  <path
    d="${LOGO_PATHS.roof}"
    fill="none"
    stroke="${ARTWORK_COLORS.orange}"
    stroke-width="5"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
  <path d="${LOGO_PATHS.book}" fill="${ARTWORK_COLORS.white}" />
</svg>`;

interface ReportContent {
  title: string;
  subtitle: string;
  paperSize: PaperSize;
  body: Markup;
  /** A style element with the report's own rules. */
  styles?: Markup;
}

/** Wraps body in a document with the shared styles and the title block. */
export function buildReport({ title, subtitle, paperSize, body, styles }: ReportContent): Report {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${REPORT_STYLES}${styles}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p class="muted">${subtitle}</p>
          </div>
          <div class="brand">${LOGO}Deedbook</div>
        </header>
        ${body}
      </body>
    </html>`;
  return { html: document.html, paperSize };
}

/** Returns a row of tiles, one for each label and its value. */
export function renderFigures(valuesByLabel: Record<string, string>): Markup {
  const tiles = Object.entries(valuesByLabel).map(
    ([label, value]) =>
      html`<div><span class="muted">${label}</span><strong>${value}</strong></div>`,
  );
  return html`<div class="figures">${tiles}</div>`;
}
