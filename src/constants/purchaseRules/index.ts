import type { CountryCode } from '@/lib/api/types';
import { AUSTRALIA } from './australia';
import { CANADA } from './canada';
import { IRELAND } from './ireland';
import { NAMIBIA } from './namibia';
import { NEW_ZEALAND } from './newZealand';
import { SOUTH_AFRICA } from './southAfrica';
import type { PurchaseRules } from './types';
import { UNITED_KINGDOM } from './unitedKingdom';
import { UNITED_STATES } from './unitedStates';

/** The day on which the sources of every figure were recorded. */
export const RESEARCH_DATE = '2027-01-08';

export const PURCHASE_RULES: Record<CountryCode, PurchaseRules> = {
  ZA: SOUTH_AFRICA,
  NA: NAMIBIA,
  GB: UNITED_KINGDOM,
  IE: IRELAND,
  AU: AUSTRALIA,
  NZ: NEW_ZEALAND,
  US: UNITED_STATES,
  CA: CANADA,
};
