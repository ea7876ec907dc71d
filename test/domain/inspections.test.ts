import {
  calculateProgress,
  findMoveIn,
  isWorse,
  listMoveOutFields,
  listRooms,
} from '@/domain/inspections/checklist';
import {
  buildInspectionReport,
  type InspectionReportInput,
} from '@/domain/inspections/inspectionReport';
import { listDefaultItems } from '@/domain/inspections/templates';
import { A4 } from '@/domain/reports/paper';
import { buildInspection, buildInspectionItem } from '@test/support/mediaBuilders';

it.each([
  ['good', 'fair', true],
  ['fair', 'poor', true],
  ['fair', 'fair', false],
  ['poor', 'good', false],
  ['good', 'na', false],
  ['na', 'poor', false],
  [null, 'poor', false],
  ['good', null, false],
] as const)('from %s to %s is worse: %s', (moveInCondition, condition, expected) => {
  expect(isWorse(buildInspectionItem({ moveInCondition, condition }))).toBe(expected);
});

it('counts N/A as checked', () => {
  expect(
    calculateProgress([buildInspectionItem({ condition: 'na' }), buildInspectionItem()]),
  ).toEqual({ label: '1 of 2', pct: 50 });
});

it('keeps a room in position when it gains an item', () => {
  const items = [
    ['Lounge', 9],
    ['Kitchen', 1],
    ['Lounge', 0],
  ] as const;
  const rooms = listRooms(items.map(([room, order]) => buildInspectionItem({ room, order })));
  expect(rooms.map(({ name }) => name)).toEqual(['Lounge', 'Kitchen']);
});

it('gives "Guest bathroom" a bathroom’s items', () => {
  expect(listDefaultItems('Guest bathroom')).toContain('Toilet');
});

it('finds the property’s latest move-in that is not after the move-out', () => {
  const expected = buildInspection({ propertyId: 'house', date: '2026-03-01' });
  const inspections = [
    buildInspection({ propertyId: 'house', date: '2025-03-01' }),
    buildInspection({ propertyId: 'house', date: '2027-02-01' }),
    buildInspection({ propertyId: 'house', date: '2026-09-01', kind: 'move_out' }),
    buildInspection({ propertyId: 'flat', date: '2026-06-01' }),
    expected,
  ];
  expect(findMoveIn(inspections, 'house', '2027-01-08')).toBe(expected);
});

it('does not compare a move-out with the next tenant’s move-in of the same day', () => {
  const expected = buildInspection({ propertyId: 'house', date: '2026-03-01' });
  const nextMoveIn = buildInspection({ propertyId: 'house', date: '2027-01-08' });
  expect(findMoveIn([nextMoveIn, expected], 'house', '2027-01-08')).toBe(expected);
});

it('copies only the name and the earlier condition to a move-out', () => {
  const item = buildInspectionItem({ condition: 'fair', note: 'Chipped', photoIds: ['photo'] });
  expect(listMoveOutFields([item])).toEqual([
    { room: 'Kitchen', item: 'Oven', order: 0, moveInCondition: 'fair' },
  ]);
});

describe('the report', () => {
  function renderReport(input: Partial<InspectionReportInput>) {
    return buildInspectionReport({
      inspection: buildInspection(),
      propertyName: 'Oak House',
      items: [],
      photoSources: new Map(),
      paperSize: A4,
      ...input,
    }).html;
  }

  it('keeps what the member typed as text', () => {
    const text = '<u>2 & 3</u>';
    const items = [
      buildInspectionItem({
        room: text,
        item: text,
        note: text,
        moveInCondition: 'good',
        condition: 'poor',
      }),
    ];
    expect(
      renderReport({
        inspection: buildInspection({ tenantLabel: text }),
        propertyName: text,
        items,
      }),
    ).not.toContain('<u>');
  });

  it('says that an unset condition was not checked', () => {
    expect(renderReport({ items: [buildInspectionItem()] })).toContain('Not checked');
  });

  it('marks a photo that it could not include', () => {
    expect(renderReport({ items: [buildInspectionItem({ photoIds: ['absent'] })] })).toContain(
      'Photo not available',
    );
  });

  it.each([
    ['draft', true],
    ['completed', false],
  ] as const)('with status %s says "Draft": %s', (status, expected) => {
    expect(renderReport({ inspection: buildInspection({ status }) }).includes('Draft.')).toBe(
      expected,
    );
  });
});
