import { PALETTES } from '@/constants/theme';
import { html } from './markup';

const COLORS = PALETTES.light;

/** The elements and classes that every report can use. */
export const REPORT_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${COLORS.foreground};
    font:
      11px/16px -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    gap: 24px;
    justify-content: space-between;
    align-items: flex-start;
    padding-bottom: 14px;
    margin-bottom: 16px;
    border-bottom: 2px solid ${COLORS.summary};
  }
  footer {
    padding-top: 8px;
    color: ${COLORS.muted};
    text-align: right;
  }
  h1 {
    color: ${COLORS.summary};
    font-size: 24px;
    line-height: 32px;
  }
  h2 {
    margin: 20px 0 8px;
    font-size: 15px;
    line-height: 20px;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4px 8px;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${COLORS['primary-soft']};
    color: ${COLORS.summary};
  }
  td {
    border-bottom: 1px solid ${COLORS.border};
  }
  .brand {
    display: flex;
    flex: none;
    gap: 8px;
    align-items: center;
    font-size: 14px;
    font-weight: 700;
  }
  .muted {
    color: ${COLORS.muted};
  }
  .negative {
    color: ${COLORS.negative};
  }
  .amount {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .total td {
    background: ${COLORS.background};
    font-weight: 700;
  }
  .figures {
    display: flex;
    gap: 10px;
    margin-bottom: 12px;
    break-inside: avoid;
  }
  .figures div {
    flex: 1;
    padding: 10px 12px;
    border-radius: 8px;
    background: ${COLORS.background};
  }
  .figures strong {
    display: block;
    font-size: 14px;
    line-height: 20px;
  }
  .notice {
    margin-bottom: 12px;
    padding: 8px 12px;
    border-radius: 8px;
    background: ${COLORS['accent-soft']};
    color: ${COLORS['accent-text']};
    break-inside: avoid;
  }
  .page + .page {
    break-before: page;
    page-break-before: always;
  }
</style>`;
