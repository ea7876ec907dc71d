import fc from 'fast-check';
import { MAX_AMOUNT_CENTS, toCents, toDecimal } from '@/domain/money/cents';
import {
  formatAmountInput,
  formatCompactAmount,
  formatMoney,
  formatPercent,
} from '@/domain/money/formatMoney';
import { parseAmount, parseNumber } from '@/domain/money/parseAmount';

const anyCents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

describe('parseAmount', () => {
  it.each([
    ['1500.5', 150_050],
    ['1,500.50', 150_050],
    ['1 500,50', 150_050],
    ['1500,50', 150_050],
    ['1.500,50', 150_050],
    ['2,000,000', 200_000_000],
    ['1.500.000', 150_000_000],
    ['R 1 500', 150_000],
    ['R\u00A01\u202F500', 150_000],
    ['R1,250.50', 125_050],
    ['\u202AR1,250.50\u202C', 125_050],
    ['NZ$1,500', 150_000],
    ['1500 EUR', 150_000],
    [' .5 ', 50],
    ['0', 0],
  ])('reads %j as %d cents', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    '',
    '.',
    'R',
    '1.500',
    '0,500',
    '1,50,0',
    '15 00',
    '1500,505',
    '-5',
    '1e3',
    '2m',
    '12abc',
  ])('refuses %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  it('reverses formatAmountInput', () => {
    fc.assert(fc.property(anyCents, (cents) => parseAmount(formatAmountInput(cents)) === cents));
  });
});

it.each([
  ['10,25', 10.25],
  ['10.125 %', 10.125],
  ['−3', -3],
  ['–3', -3],
  ['\u200E10,25%', 10.25],
  ['1,2,3', null],
  ['Infinity', null],
])('parseNumber reads %j as %p', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it('toCents reverses toDecimal', () => {
  fc.assert(fc.property(anyCents, (cents) => toCents(toDecimal(cents)) === cents));
});

describe('formatMoney', () => {
  it('rounds a summary to whole units', () => {
    expect(formatMoney(123_456_750, 'GBP')).toBe('£1,234,568');
  });

  it('puts the minus sign before the currency', () => {
    expect(formatMoney(-125_005, 'ZAR', { showCents: true })).toBe('−R\u00A01,250.05');
  });

  it('omits the sign of an amount that rounds to zero', () => {
    expect(formatMoney(-20, 'EUR')).toBe('€0');
  });
});

it.each([
  [1.15, '1.2%'],
  [-0.01, '0.0%'],
  [null, '—'],
])('formatPercent shows %p as %j', (pct, expected) => {
  expect(formatPercent(pct)).toBe(expected);
});

it.each([
  [350_000_000, '3.5m'],
  [-50_000_000, '−500k'],
  [0, '0'],
])('formatCompactAmount shows %d as %j', (cents, expected) => {
  expect(formatCompactAmount(cents)).toBe(expected);
});
