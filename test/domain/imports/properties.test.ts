import { reviewProperties } from '@/domain/imports/propertyReview';
import { buildOwner, buildProperty } from '@test/support/builders';
import { buildImportContext, buildPropertyRow } from '@test/support/importBuilders';

it('drafts one owner for the rows that name it', () => {
  const rows = [buildPropertyRow(), buildPropertyRow({ name: 'Elm', ownerName: 'trust a' })];
  expect(reviewProperties(rows, buildImportContext()).newOwners).toMatchObject([
    { name: 'Trust A', kind: 'trust' },
  ]);
});

it('asks for the owner if the row names none and the account has several', () => {
  const context = buildImportContext({ owners: [buildOwner(), buildOwner({ name: 'B' })] });
  expect(reviewProperties([buildPropertyRow({ ownerName: '' })], context).items[0].ownerId).toBe(
    '',
  );
});

it('says which bond term it assumes', () => {
  const row = buildPropertyRow({
    bondBalance: '1200000.00',
    bondRatePct: '11',
    purchaseDate: '2022-01-08',
  });
  expect(reviewProperties([row], buildImportContext()).items[0].remark).toBe(
    'Assumes 15 years left',
  );
});

it('deselects a property that the account has', () => {
  const context = buildImportContext({ properties: [buildProperty()] });
  expect(reviewProperties([buildPropertyRow()], context).items[0].status).toBe('deselected');
});
