import { defineAmountField } from '@/domain/forms/fields';

it.each([
  ['−5', 'without a minus sign'],
  ['-R1,250.50', 'without a minus sign'],
  ['1 250,50-', 'without a minus sign'],
  ['R 1.250', 'Leave out a thousands dot'],
  ['1250,505', 'Use at most 2 decimals'],
  ['12-50', 'Enter an amount like'],
])('names the cause when it refuses the amount %j', (text, expectedText) => {
  expect(defineAmountField().safeParse(text).error?.issues[0].message).toContain(expectedText);
});
