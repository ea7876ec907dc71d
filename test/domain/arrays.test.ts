import { sortByName } from '@/domain/arrays';

it('sorts an accented name with its unaccented letter', () => {
  const expected = [{ name: 'dune' }, { name: 'Élan' }, { name: 'Fern' }];
  expect(sortByName([...expected].reverse())).toEqual(expected);
});
