import type { Vocabulary } from '@/constants/countries';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { toCents } from '@/domain/money/cents';
import {
  createPropertyDraft,
  getTypicalTermMonths,
  toTermInput,
} from '@/domain/portfolio/propertyForm';
import { capitalizeText, joinWithAnd } from '@/domain/text';
import type { Draft, Property, PropertyRow } from '@/lib/api/types';
import { normalizeName } from './descriptions';
import { createItemFields, markDuplicate, validateItemDate } from './items';
import { NamedRecords, parseName } from './namedRecords';
import type { ImportContext, ImportReview, PropertyItem } from './types';

const TYPE_PATTERNS: [Property['type'], RegExp][] = [
  ['commercial', /commercial|office|shop|retail|industrial|warehouse/i],
  ['flat', /flat|apartment|unit|condo|studio|penthouse/i],
  ['house', /^$|house|home|cottage|bungalow|villa|detached|terrace|duplex/i],
  ['land', /land|plot|stand|erf/i],
];

export function buildPropertyTemplate({ bond }: Vocabulary): string {
  const columnNames = [
    'Name',
    'Owner',
    'Type',
    'Current value',
    'Purchase price',
    'Purchase date',
    `${capitalizeText(bond)} balance`,
    'Interest rate %',
    'Years left',
    'Monthly rent',
    'Monthly costs',
    'Rental type',
  ];
  return `${columnNames.join(',')}\r\n`;
}

function parseRentalType({ rentalType, monthlyRent }: PropertyRow): Property['rentalType'] {
  if (/short|holiday|airbnb/i.test(rentalType)) return 'short';
  return /^(not|none|vacant|own)/i.test(rentalType) && toCents(monthlyRent) === 0 ? 'none' : 'long';
}

/** A rate or a term that the row lacks is the country's typical one, as in the property form. */
function buildProperty(row: PropertyRow, context: ImportContext): Draft<'properties'> {
  const { country, profile, today } = context;
  return {
    ...createPropertyDraft(context.generateId(), row.currency ?? profile.currency),
    name: parseName(row.name),
    type: TYPE_PATTERNS.find(([, pattern]) => pattern.test(row.type))?.[0] ?? 'other',
    rentalType: parseRentalType(row),
    purchaseDate: row.purchaseDate,
    purchasePrice: row.purchasePrice,
    currentValue: row.currentValue,
    bondBalance: row.bondBalance,
    bondBalanceDate: today,
    bondRatePct: row.bondRatePct ?? String(country.typicalBondRatePct),
    bondTermMonths:
      row.bondTermMonths ??
      getTypicalTermMonths(country, row.purchaseDate, today) ??
      getTypicalTermMonths(country, null, today),
    monthlyRent: row.monthlyRent,
    monthlyCosts: row.monthlyCosts,
  };
}

function describeAssumptions(row: PropertyRow, property: Draft<'properties'>): string | null {
  const assumptions = [
    ...(row.bondRatePct === null ? [`${property.bondRatePct}% interest`] : []),
    ...(row.bondTermMonths === null ? [`${toTermInput(property.bondTermMonths)} years left`] : []),
  ];
  if (toCents(row.bondBalance) === 0 || assumptions.length === 0) return null;
  return `Assumes ${joinWithAnd(assumptions)}`;
}

export function reviewProperties(
  rows: readonly PropertyRow[],
  context: ImportContext,
): ImportReview {
  const records = new NamedRecords(context);
  const storedNames = new Set(context.properties.map(({ name }) => normalizeName(name)));
  const maxDate = getMaxRecordDate(context.today);

  const items = rows.map((row, index) => {
    const property = buildProperty(row, context);
    const { name, currentValue, currency } = property;
    const item: PropertyItem = {
      ...createItemFields(index, name, { amount: currentValue, currency }),
      type: 'property',
      ownerId: records.resolveOwnerId(row.ownerName),
      property,
      remark: describeAssumptions(row, property),
    };
    const validatedItem = validateItemDate(item, row.purchaseDate ?? context.today, maxDate);
    return storedNames.has(normalizeName(name))
      ? markDuplicate(validatedItem, 'Already in your portfolio')
      : validatedItem;
  });
  return { items, newOwners: records.newOwners, newProperties: [] };
}
