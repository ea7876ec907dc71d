import * as z from 'zod';
import { defineAmountField } from '@/domain/forms/fields';
import { formatAmountInput } from '@/domain/money/formatMoney';
import { buildWrite } from '@/domain/records/writes';
import { buildInterestExpense, type MissingInterest } from '@/domain/tax/bondInterest';
import { formatCount } from '@/domain/text';
import { useAccount } from '@/hooks/account/useAccount';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { selectRecord } from '@/store/recordSelectors';

const schema = z
  .object({ amounts: z.array(defineAmountField()) })
  .refine(({ amounts }) => amounts.some(Boolean), {
    path: ['amounts', 0],
    message: 'Enter at least one month.',
  });

/** A month whose field is empty or 0 is skipped. */
export function useBondInterestForm({ property, months }: MissingInterest) {
  const { store } = useAccount();
  const saveWrites = useSaveWrites();
  const findTransaction = (id: string) => selectRecord(store.getState(), 'transactions', id);
  return useEditorForm({
    schema,
    defaultValues: { amounts: months.map(({ amountCents }) => formatAmountInput(amountCents)) },
    onSave: ({ amounts }) => {
      const expenses = amounts.flatMap((amountCents, index) =>
        amountCents
          ? buildInterestExpense(property, { ...months[index], amountCents }, findTransaction)
          : [],
      );
      return saveWrites(
        expenses.map((expense) => buildWrite('create', 'transactions', expense)),
        {
          message: `Interest added for ${formatCount(expenses.length, 'month')}`,
          undoWrites: expenses.map((expense) => buildWrite('delete', 'transactions', expense)),
        },
      );
    },
  });
}
