import fc from 'fast-check';
import { calculateAxisTicks } from '@/domain/charts/axis';

const anyValues = fc.array(fc.integer({ min: -1e13, max: 1e13 }), { minLength: 1 });

it('covers every value', () => {
  fc.assert(
    fc.property(anyValues, (values) => {
      const ticks = calculateAxisTicks(values);
      return ticks[0] <= Math.min(...values) && ticks[ticks.length - 1] >= Math.max(...values);
    }),
  );
});

it.each([0, 200_000_000, -500])('gives a range to a flat series of %d', (value) => {
  expect(calculateAxisTicks([value, value]).length).toBeGreaterThan(1);
});
