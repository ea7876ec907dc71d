import { compareStrings, groupBy, sumBy } from '@/domain/arrays';
import { addMonths, countDays, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import { calculatePct } from '@/domain/money/ratio';
import type { Property, ValueHistory } from '@/lib/api/types';
import { getLatestValueCents, isHeld } from './figures';

export interface ValuePoint {
  date: IsoDate;
  valueCents: number;
}

export interface PortfolioTrend {
  /** One point a month for the last 12 months, ending today. */
  points: ValuePoint[];
  /** null if no held property has a value from before today. */
  growthPct: number | null;
}

/** Returns one point a day at most, from the purchase price to the current value or sale price. */
export function listValuePoints(
  property: Property,
  valuations: readonly ValueHistory[],
  today: IsoDate,
): ValuePoint[] {
  const { purchaseDate, purchasePrice, saleDate } = property;
  const endDate = saleDate ?? today;
  const valuesByDate = new Map(valuations.map(({ date, value }) => [date, toCents(value)]));
  if (purchaseDate && toCents(purchasePrice) > 0)
    valuesByDate.set(purchaseDate, toCents(purchasePrice));
  valuesByDate.set(endDate, getLatestValueCents(property));

  return [...valuesByDate]
    .filter(([date]) => date === endDate || (date < endDate && date >= (purchaseDate ?? '')))
    .map(([date, valueCents]) => ({ date, valueCents }))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Interpolates linearly, so the gain of several years is not credited to the day it was entered. */
function estimateValueOn(points: readonly ValuePoint[], date: IsoDate): number {
  const nextIndex = points.findIndex((point) => point.date >= date);
  if (nextIndex === -1) return points[points.length - 1].valueCents;
  if (nextIndex === 0) return points[0].valueCents;
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const elapsedShare = countDays(previous.date, date) / countDays(previous.date, next.date);
  return Math.round(previous.valueCents + (next.valueCents - previous.valueCents) * elapsedShare);
}

function isHeldOn({ purchaseDate, saleDate }: Property, date: IsoDate, today: IsoDate): boolean {
  // A future purchase is part of today's totals, so it is part of today's point too.
  const isPurchased = purchaseDate === null || purchaseDate <= date || date === today;
  return isPurchased && (saleDate === null || date < saleDate);
}

/** A property bought within the 12 months grows from its purchase price, so buying is not growth. */
export function calculatePortfolioTrend(
  properties: readonly Property[],
  valuations: readonly ValueHistory[],
  today: IsoDate,
): PortfolioTrend {
  const valuationsByPropertyId = groupBy(valuations, (valuation) => valuation.propertyId);
  const histories = properties.map((property) => ({
    property,
    points: listValuePoints(property, valuationsByPropertyId.get(property.id) ?? [], today),
  }));
  const sumValuesOn = (date: IsoDate, included: typeof histories): number =>
    sumBy(included, ({ points }) => estimateValueOn(points, date));

  const dates = Array.from({ length: MONTHS_PER_YEAR + 1 }, (_, index) =>
    addMonths(today, index - MONTHS_PER_YEAR),
  );
  const comparable = histories.filter(
    ({ property, points }) => isHeld(property) && points.length > 1,
  );
  const baselineCents = sumValuesOn(dates[0], comparable);
  return {
    points: dates.map((date) => {
      const held = histories.filter(({ property }) => isHeldOn(property, date, today));
      return { date, valueCents: sumValuesOn(date, held) };
    }),
    growthPct: calculatePct(sumValuesOn(today, comparable) - baselineCents, baselineCents),
  };
}

/** Returns null without a purchase price. */
export function calculateGainPct(property: Property): number | null {
  const purchaseCents = toCents(property.purchasePrice);
  return calculatePct(getLatestValueCents(property) - purchaseCents, purchaseCents);
}
