import * as z from 'zod';
import type { Country } from '@/constants/countries';
import { CURRENCY_CODES } from '@/constants/currencies';
import { countWholeMonths, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates/calendar';
import {
  defineAmountField,
  defineDecimalAmountField,
  defineNumberField,
  definePastDateField,
  defineRecordDateField,
  defineRequiredTextField,
  requireValue,
  toAmountInput,
} from '@/domain/forms/fields';
import { toCents, toDecimal } from '@/domain/money/cents';
import type { Currency, Draft } from '@/lib/api/types';
import { calculatePropertyBondPayment, type BondTerms } from './figures';
import { transferOwnership } from './ownership';

type PropertyDraft = Draft<'properties'>;

const optionalAmount = defineAmountField().transform((cents) => toDecimal(cents ?? 0));

const bondTermsSchema = z.object({
  currency: z.enum(CURRENCY_CODES),
  bondBalance: optionalAmount,
  bondRatePct: defineNumberField(0, 100).transform((ratePct) => String(ratePct ?? 0)),
  // The field is typed in years.
  bondTermMonths: defineNumberField(0, 40).transform(
    (years) => Math.round((years ?? 0) * MONTHS_PER_YEAR) || null,
  ),
  bondRepaymentType: z.enum(['repayment', 'interest_only']),
  bondPaymentOverride: defineDecimalAmountField(),
});

function hasRequiredTerm(terms: BondTerms): boolean {
  return (
    toCents(terms.bondBalance) === 0 ||
    terms.bondRepaymentType === 'interest_only' ||
    terms.bondTermMonths !== null
  );
}

/** Returns the monthly payment for the bond fields as typed so far, or 0 while they are incomplete. */
export function previewBondPayment(values: z.input<typeof bondTermsSchema>): number {
  const { data: terms } = bondTermsSchema.safeParse(values);
  return terms && hasRequiredTerm(terms) ? calculatePropertyBondPayment(terms) : 0;
}

/** With confirmedOwnerId, choosing another owner requires a choice between correction and transfer. */
export function createPropertyFormSchema(today: IsoDate, confirmedOwnerId?: string) {
  return bondTermsSchema
    .extend({
      name: defineRequiredTextField('Give the property a name.'),
      type: z.enum(['house', 'flat', 'commercial', 'land', 'other']),
      ownerId: z.string().min(1, 'Choose who owns this property.'),
      ownerChange: z.enum(['', 'correction', 'transfer']),
      transferDate: definePastDateField(today),
      purchasePrice: optionalAmount,
      purchaseDate: defineRecordDateField(today),
      currentValue: requireValue(defineAmountField(), 'Enter what it’s worth today.').transform(
        toDecimal,
      ),
      accessBondAvailable: optionalAmount,
      rentalType: z.enum(['long', 'short', 'none']),
      monthlyRent: optionalAmount,
      monthlyCosts: optionalAmount,
      autoPostMonthly: z.boolean(),
    })
    .refine(hasRequiredTerm, { path: ['bondTermMonths'], message: 'Enter the years left to pay.' })
    .refine(
      (form) => !confirmedOwnerId || form.ownerId === confirmedOwnerId || form.ownerChange !== '',
      {
        path: ['ownerChange'],
        message: 'Choose why the owner is changing.',
      },
    );
}

export type PropertyFormValues = z.input<ReturnType<typeof createPropertyFormSchema>>;
export type PropertyFormOutput = z.output<ReturnType<typeof createPropertyFormSchema>>;

export function createPropertyDraft(id: string, currency: Currency): PropertyDraft {
  return {
    id,
    name: '',
    type: 'house',
    currency,
    ownerId: '',
    ownerTransfers: [],
    purchaseDate: null,
    purchasePrice: '0.00',
    currentValue: '0.00',
    saleDate: null,
    salePrice: null,
    bondBalance: '0.00',
    bondBalanceDate: null,
    bondRatePct: '0',
    bondTermMonths: null,
    bondRepaymentType: 'repayment',
    bondPaymentOverride: null,
    accessBondAvailable: '0.00',
    rentalType: 'long',
    monthlyRent: '0.00',
    monthlyCosts: '0.00',
    autoPostMonthly: false,
  };
}

/** Two decimals of a year identify every whole month. */
export function toTermInput(termMonths: number | null): string {
  return termMonths === null ? '' : String(Number((termMonths / MONTHS_PER_YEAR).toFixed(2)));
}

/** Returns what is left today of termMonths counted from startDate, or null if it has run out. */
export function getRemainingTermMonths(
  termMonths: number,
  startDate: IsoDate | null,
  today: IsoDate,
): number | null {
  const remainingMonths = termMonths - Math.max(0, countWholeMonths(startDate ?? today, today));
  return remainingMonths > 0 ? remainingMonths : null;
}

export function getTypicalTermMonths(
  country: Country,
  purchaseDate: IsoDate | null,
  today: IsoDate,
): number | null {
  return getRemainingTermMonths(
    country.typicalBondTermYears * MONTHS_PER_YEAR,
    purchaseDate,
    today,
  );
}

export function toPropertyFormValues(property: PropertyDraft, today: IsoDate): PropertyFormValues {
  const isBlank = property.name === '';
  return {
    name: property.name,
    type: property.type,
    currency: property.currency,
    ownerId: property.ownerId,
    ownerChange: '',
    transferDate: today,
    purchasePrice: toAmountInput(property.purchasePrice),
    purchaseDate: property.purchaseDate ?? '',
    currentValue: toAmountInput(property.currentValue) || (isBlank ? '' : '0'),
    bondBalance: toAmountInput(property.bondBalance),
    bondRatePct: String(Number(property.bondRatePct)),
    bondTermMonths: toTermInput(property.bondTermMonths),
    bondRepaymentType: property.bondRepaymentType,
    bondPaymentOverride:
      property.bondPaymentOverride === null
        ? ''
        : toAmountInput(property.bondPaymentOverride) || '0',
    accessBondAvailable: toAmountInput(property.accessBondAvailable),
    rentalType: property.rentalType,
    monthlyRent: toAmountInput(property.monthlyRent),
    monthlyCosts: toAmountInput(property.monthlyCosts),
    autoPostMonthly: property.autoPostMonthly,
  };
}

export function applyPropertyForm(
  property: PropertyDraft,
  { ownerChange, transferDate, ...fields }: PropertyFormOutput,
  today: IsoDate,
): PropertyDraft {
  const isTransfer = ownerChange === 'transfer' && fields.ownerId !== property.ownerId;
  const isBondUnchanged =
    toCents(fields.bondBalance) === toCents(property.bondBalance) &&
    fields.bondTermMonths === property.bondTermMonths;
  return {
    ...property,
    ...fields,
    ...(isTransfer && transferOwnership(property, fields.ownerId, transferDate)),
    bondBalanceDate: isBondUnchanged ? property.bondBalanceDate : today,
    monthlyRent: fields.rentalType === 'none' ? '0.00' : fields.monthlyRent,
  };
}
