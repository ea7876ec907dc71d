import { PALETTES } from '@/constants/theme';
import { html } from '@/domain/reports/markup';

const COLORS = PALETTES.light;

export const INSPECTION_STYLES = html`<style>
  .item {
    padding: 5px 8px;
    border-bottom: 1px solid ${COLORS.border};
    break-inside: avoid;
  }
  .item.worse {
    background: ${COLORS['negative-soft']};
  }
  .line {
    display: flex;
    gap: 12px;
    align-items: baseline;
  }
  .line .name {
    flex: 1;
    font-weight: 600;
  }
  .line .earlier {
    width: 96px;
  }
  .condition {
    width: 88px;
    border-radius: 9px;
    background: ${COLORS.inset};
    color: ${COLORS.muted};
    font-weight: 700;
    text-align: center;
  }
  .condition.good {
    background: ${COLORS['positive-soft']};
    color: ${COLORS.positive};
  }
  .condition.fair {
    background: ${COLORS['accent-soft']};
    color: ${COLORS['accent-text']};
  }
  .condition.poor {
    background: ${COLORS.negative};
    color: ${COLORS.surface};
  }
  .note {
    margin-top: 2px;
    white-space: pre-wrap;
  }
  .photo {
    display: inline-block;
    max-width: 100%;
    height: 152px;
    margin: 6px 6px 2px 0;
    border-radius: 6px;
    object-fit: contain;
    vertical-align: top;
  }
  .photo.muted {
    padding: 68px 24px;
    background: ${COLORS.inset};
  }
  .unbroken {
    break-inside: avoid;
  }
  .signatures {
    display: flex;
    gap: 32px;
    margin-top: 12px;
  }
  .signatures div {
    flex: 1;
  }
  .signatures p {
    margin-top: 36px;
    padding-top: 2px;
    border-top: 1px solid ${COLORS.foreground};
  }
</style>`;
