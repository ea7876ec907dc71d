import { sumBy } from '@/domain/arrays';
import { formatDate } from '@/domain/dates/formatDate';
import { html, type Markup } from '@/domain/reports/markup';
import type { PaperSize, Report } from '@/domain/reports/paper';
import { buildReport, renderFigures } from '@/domain/reports/reportShell';
import { formatCount, joinDetails } from '@/domain/text';
import type { Draft } from '@/lib/api/types';
import {
  calculateProgress,
  formatCondition,
  getInspectionTitle,
  isWorse,
  listRooms,
  type ItemDraft,
  type Room,
} from './checklist';
import { INSPECTION_STYLES } from './reportStyles';

/** Data URIs by media id, because printing on iOS cannot load a local file. */
type PhotoSources = ReadonlyMap<string, string>;

export interface InspectionReportInput {
  inspection: Draft<'inspections'>;
  propertyName: string;
  items: readonly ItemDraft[];
  photoSources: PhotoSources;
  paperSize: PaperSize;
}

function renderPhoto(source: string | undefined): Markup {
  return source
    ? html`<img class="photo" alt="" src="${source}" />`
    : html`<span class="photo muted">Photo not available</span>`;
}

function renderItem(item: ItemDraft, photoSources: PhotoSources): Markup {
  const { condition, moveInCondition, note, photoIds } = item;
  return html`<div class="item ${isWorse(item) && 'worse'}">
    <div class="line">
      <span class="name">${item.item}</span>
      ${isWorse(item) && html`<strong class="negative">Worse</strong>`}
      ${moveInCondition && html`<span class="earlier muted">At move-in: ${formatCondition(moveInCondition)}</span>`}
      <span class="condition ${condition}">${formatCondition(condition)}</span>
    </div>
    ${note && html`<p class="note">${note}</p>`}
    ${photoIds.map((mediaId) => renderPhoto(photoSources.get(mediaId)))}
  </div>`;
}

/** WebKit ignores `break-after: avoid`, so the heading shares a block with its first item. */
function renderRoom({ name, items }: Room, photoSources: PhotoSources): Markup {
  const [firstItem, ...otherItems] = items.map((item) => renderItem(item, photoSources));
  return html`<div class="unbroken">
      <h2>${name}</h2>
      ${firstItem}
    </div>
    ${otherItems}`;
}

function renderWorseItems(items: readonly ItemDraft[]): Markup {
  const rows = items.map(
    ({ room, item, moveInCondition, condition }) =>
      html`<tr>
        <td>${room}</td>
        <td>${item}</td>
        <td>${formatCondition(moveInCondition)}</td>
        <td class="negative"><strong>${formatCondition(condition)}</strong></td>
      </tr>`,
  );
  return html`<h2>Worse than at move-in</h2>
    <table>
      <tr>
        <th>Room</th>
        <th>Item</th>
        <th>At move-in</th>
        <th>At move-out</th>
      </tr>
      ${rows}
    </table>`;
}

function renderSignatures(): Markup {
  const parties = ['Landlord or agent', 'Tenant'].map(
    (party) =>
      html`<div>
        <strong>${party}</strong>
        ${['Name', 'Signature', 'Date'].map((label) => html`<p class="muted">${label}</p>`)}
      </div>`,
  );
  return html`<div class="unbroken">
    <h2>Signatures</h2>
    <p>We agree that this report records the property’s condition on the date of the inspection.</p>
    <div class="signatures">${parties}</div>
  </div>`;
}

export function buildInspectionReport({
  inspection,
  propertyName,
  items,
  photoSources,
  paperSize,
}: InspectionReportInput): Report {
  const { date, moveInDate, status, tenantLabel } = inspection;
  const rooms = listRooms(items);
  const worseItems = rooms.flatMap((room) => room.items.filter(isWorse));
  const figures = renderFigures({
    Date: formatDate(date),
    'Items checked': calculateProgress(items).label,
    Photos: String(sumBy(items, ({ photoIds }) => photoIds.length)),
    ...(moveInDate && {
      [`Worse since ${formatDate(moveInDate)}`]: formatCount(worseItems.length, 'item'),
    }),
  });

  return buildReport({
    title: getInspectionTitle(inspection),
    subtitle: joinDetails(propertyName, tenantLabel && `Tenant: ${tenantLabel}`),
    paperSize,
    styles: INSPECTION_STYLES,
    body: html`${[
      status === 'draft' &&
        html`<p class="notice">Draft. This inspection is not completed yet.</p>`,
      figures,
      worseItems.length > 0 && renderWorseItems(worseItems),
      rooms.map((room) => renderRoom(room, photoSources)),
      renderSignatures(),
    ]}`,
  });
}
