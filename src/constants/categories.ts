import type { TransactionKind } from '@/lib/api/types';
import type { Vocabulary } from './countries';

export type TaxTreatment = 'operating' | 'capital' | 'excluded';

export interface Category {
  /** The value stored in Transaction.category. */
  key: string;
  kinds: TransactionKind[];
  taxTreatment: TaxTreatment;
  getLabel: (vocabulary: Vocabulary) => string;
}

function defineCategory(
  key: string,
  kinds: TransactionKind[],
  getLabel: Category['getLabel'],
  taxTreatment: TaxTreatment = 'operating',
): Category {
  return { key, kinds, getLabel, taxTreatment };
}

/** In the order that the transaction form offers them. */
export const CATEGORIES: Category[] = [
  defineCategory('rent', ['income'], () => 'rent'),
  defineCategory('short_stay', ['income'], () => 'short stay'),
  defineCategory('recoveries', ['income'], () => 'recovered costs'),
  defineCategory('other_income', ['income'], () => 'other income'),
  defineCategory('repairs', ['expense'], () => 'repairs'),
  defineCategory('levies', ['expense'], ({ levies }) => levies),
  defineCategory('rates', ['expense'], ({ rates }) => rates),
  defineCategory('insurance', ['expense'], () => 'insurance'),
  defineCategory('bond_interest', ['expense'], ({ bond }) => `${bond} interest`),
  defineCategory('utilities', ['expense'], () => 'utilities'),
  defineCategory('agent_fees', ['expense'], () => 'agent fees'),
  defineCategory('cleaning', ['expense'], () => 'cleaning'),
  defineCategory('platform_fees', ['expense'], () => 'platform fees'),
  defineCategory('professional_fees', ['expense'], () => 'professional fees'),
  defineCategory('advertising', ['expense'], () => 'advertising'),
  defineCategory('bank_charges', ['expense'], () => 'bank charges'),
  defineCategory('running_costs', ['expense'], () => 'running costs'),
  defineCategory('other_expense', ['expense'], () => 'other expense'),
  defineCategory('improvements', ['expense'], () => 'improvements', 'capital'),
  defineCategory('purchase_costs', ['expense'], () => 'purchase costs', 'capital'),
  defineCategory('bond_capital', ['expense'], ({ bond }) => `${bond} capital`, 'excluded'),
  defineCategory(
    'tenant_deposit',
    ['income', 'expense'],
    ({ tenantDeposit }) => tenantDeposit,
    'excluded',
  ),
  defineCategory('sale_proceeds', ['income'], () => 'sale proceeds', 'excluded'),
];
