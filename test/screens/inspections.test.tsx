import { screen } from '@testing-library/react-native';
import { sortByOrder } from '@/domain/records/ordering';
import type { Inspection } from '@/lib/api/types';
import { buildOwner, buildProperty } from '@test/support/builders';
import { buildInspection, buildInspectionItem } from '@test/support/mediaBuilders';
import { MemoryServer } from '@test/support/memoryServer';
import { chooseRadio, fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

async function openInspection(status: Inspection['status']) {
  const owner = buildOwner();
  const property = buildProperty({ ownerId: owner.id });
  const inspection = buildInspection({ propertyId: property.id, status });
  const inspectionId = inspection.id;
  const inspectionItems = [
    buildInspectionItem({ inspectionId, order: 0, condition: 'poor', photoIds: ['absent'] }),
    buildInspectionItem({ inspectionId, order: 1, item: 'Sink' }),
    buildInspectionItem({ inspectionId, order: 2, room: 'Lounge', item: 'Floor' }),
  ];
  const server = new MemoryServer({
    owners: [owner],
    properties: [property],
    inspections: [inspection],
    inspectionItems,
  });
  await renderApp(server);
  await openTab('More');
  await pressButton(/^Inspections/);
  await pressButton(/Move-in · Oak House/);
  return server;
}

it('marks only the room’s unchecked items good', async () => {
  const server = await openInspection('draft');
  await pressButton('Mark the rest good');
  expect(
    sortByOrder(server.listRecords('inspectionItems')).map(({ condition }) => condition),
  ).toEqual(['poor', 'good', null]);
});

it('removes a deleted photo from the stored item', async () => {
  const server = await openInspection('draft');
  await pressButton('Photo 1 of Oven');
  await pressButton('Delete photo');
  expect(server.listRecords('inspectionItems').flatMap(({ photoIds }) => photoIds)).toEqual([]);
});

it('stays in a room that is renamed', async () => {
  await openInspection('draft');
  await chooseRadio('Lounge');
  await pressButton('Edit room');
  await fillFields({ Name: 'Study' });
  await pressButton('Save room');
  expect(screen.getByRole('radio', { name: 'Study' })).toBeChecked();
});

it('offers no condition to change until a completed inspection is reopened', async () => {
  await openInspection('completed');
  expect(screen.queryByRole('radio', { name: 'Sink: Good' })).toBeNull();
  await pressButton('Reopen');
  await pressButton('Reopen for editing');
  expect(screen.getByRole('radio', { name: 'Sink: Good' })).toBeOnTheScreen();
});

it('asks before making a PDF without a photo that has not been uploaded', async () => {
  await openInspection('completed');
  await pressButton('Download PDF');
  expect(await screen.findByText('1 photo isn’t on this phone')).toBeOnTheScreen();
});
