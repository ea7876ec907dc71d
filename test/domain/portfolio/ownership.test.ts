import { getOwnerIdOn, transferOwnership } from '@/domain/portfolio/ownership';

const transferred = transferOwnership({ ownerId: 'a', ownerTransfers: [] }, 'b', '2026-06-01');

it.each([
  ['2026-05-31', 'a'],
  ['2026-06-01', 'b'],
  ['2026-09-01', 'c'],
])('the owner on %s after two transfers is %s', (date, expected) => {
  expect(getOwnerIdOn(transferOwnership(transferred, 'c', '2026-09-01'), date)).toBe(expected);
});

it('replaces a later transfer with a backdated one', () => {
  expect(transferOwnership(transferred, 'c', '2026-01-01')).toEqual({
    ownerId: 'c',
    ownerTransfers: [{ date: '2026-01-01', previousOwnerId: 'a' }],
  });
});

it('cancels a transfer that is reversed on its own date', () => {
  expect(transferOwnership(transferred, 'a', '2026-06-01')).toEqual({
    ownerId: 'a',
    ownerTransfers: [],
  });
});
