import type { Vocabulary } from '@/constants/countries';
import { groupBy, sortByName } from '@/domain/arrays';
import { formatMoney, formatPercent } from '@/domain/money/formatMoney';
import { calculateFigures, isHeld } from '@/domain/portfolio/figures';
import {
  getPropertyTypeLabels,
  OWNER_KIND_LABELS,
  RENTAL_TYPE_LABELS,
} from '@/domain/portfolio/labels';
import { capitalizeText, formatCount, joinDetails } from '@/domain/text';
import type { Currency, Owner, Property } from '@/lib/api/types';

// Keeps the summary under the server's limit of 16,000 characters.
const MAX_LISTED_PROPERTY_COUNT = 25;

function describeFigures(
  properties: Property[],
  currency: Currency,
  { bond }: Vocabulary,
): string[] {
  const figures = calculateFigures(properties);
  const formatAmount = (cents: number): string => formatMoney(cents, currency);
  return [
    `Value: ${formatAmount(figures.valueCents)}`,
    `${capitalizeText(bond)}: ${formatAmount(figures.bondCents)}`,
    `Equity: ${formatAmount(figures.equityCents)}`,
    `Monthly rent: ${formatAmount(figures.rentCents)}`,
    `Monthly costs: ${formatAmount(figures.costsCents)}`,
    `Monthly ${bond} payment: ${formatAmount(figures.bondPaymentCents)}`,
    `Monthly cash flow: ${formatAmount(figures.cashFlowCents)}`,
    `Gross yield: ${formatPercent(figures.grossYieldPct)}`,
    `Net yield: ${formatPercent(figures.netYieldPct)}`,
  ];
}

function describeProperty(
  property: Property,
  owners: readonly Owner[],
  vocabulary: Vocabulary,
): string[] {
  const owner = owners.find(({ id }) => id === property.ownerId);
  const typeLabel = getPropertyTypeLabels(vocabulary)[property.type];
  return [
    property.name.replace(/\s+/g, ' '),
    `Type: ${joinDetails(typeLabel, RENTAL_TYPE_LABELS[property.rentalType])}`,
    ...(owner
      ? [`Owner: ${OWNER_KIND_LABELS[owner.kind]}, taxed at ${Number(owner.taxRatePct)}%`]
      : []),
    `Interest rate: ${Number(property.bondRatePct)}%`,
    ...describeFigures([property], property.currency, vocabulary),
  ];
}

/** Returns paragraphs, each a heading followed by "label: value" lines. Totals are per currency. */
export function buildPortfolioSummary(
  properties: readonly Property[],
  owners: readonly Owner[],
  vocabulary: Vocabulary,
): string {
  const heldProperties = sortByName(properties.filter(isHeld));
  if (heldProperties.length === 0) return 'No properties yet';

  const paragraphs = [...groupBy(heldProperties, ({ currency }) => currency)].map(
    ([currency, group]) => [
      `Total of ${formatCount(group.length, 'property', 'properties')} in ${currency}`,
      ...describeFigures(group, currency, vocabulary),
    ],
  );
  for (const property of heldProperties.slice(0, MAX_LISTED_PROPERTY_COUNT))
    paragraphs.push(describeProperty(property, owners, vocabulary));

  const omittedCount = heldProperties.length - MAX_LISTED_PROPERTY_COUNT;
  if (omittedCount > 0) paragraphs.push([`${omittedCount} more, counted in the totals only`]);
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
