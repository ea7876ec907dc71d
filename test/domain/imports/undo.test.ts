import { reviewPayouts } from '@/domain/imports/payoutReview';
import { reviewProperties } from '@/domain/imports/propertyReview';
import { buildUndoWrites } from '@/domain/imports/undoWrites';
import { buildTransaction } from '@test/support/builders';
import {
  buildImportContext,
  buildPropertyRow,
  buildStay,
  listWrittenRecords,
  planReview,
} from '@test/support/importBuilders';

const sheetPlan = planReview(
  reviewProperties([buildPropertyRow()], buildImportContext()),
  buildImportContext(),
);
const owners = listWrittenRecords(sheetPlan.writes, 'owners');
const properties = listWrittenRecords(sheetPlan.writes, 'properties');

function listUndoneCollections(
  { batch }: typeof sheetPlan,
  fields?: Parameters<typeof buildImportContext>[0],
) {
  const context = { ...buildImportContext({ owners, properties, ...fields }), dependents: [] };
  return buildUndoWrites(batch, context).map(({ collection }) => collection);
}

it('deletes the property before its owner, and the batch last', () => {
  expect(listUndoneCollections(sheetPlan)).toEqual(['properties', 'owners', 'importBatches']);
});

it('keeps a property that has gained a transaction, and its owner', () => {
  const transactions = [buildTransaction(properties[0])];
  expect(listUndoneCollections(sheetPlan, { transactions })).toEqual(['importBatches']);
});

it('keeps a booking whose amount has changed since', () => {
  const context = buildImportContext({ properties });
  const review = reviewPayouts({ bookings: [buildStay()], adjustments: [] }, context);
  const plan = planReview(review, context);
  const bookings = [{ ...listWrittenRecords(plan.writes, 'bookings')[0], amount: '4100.00' }];

  expect(listUndoneCollections(plan, { bookings })).toEqual(['importBatches']);
});
