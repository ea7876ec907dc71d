import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/forms/FormScreen';
import { TransactionFields } from '@/components/ledger/TransactionFields';
import { useTransactionForm } from '@/hooks/ledger/useTransactionForm';
import type { ScreenProps } from '@/navigation/routes';

export function TransactionFormScreen({ route }: ScreenProps<'TransactionForm'>) {
  const editor = useTransactionForm(route.params?.draft);
  const { form, deleteTransaction } = editor;
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <FormSheet
      title={deleteTransaction ? 'Edit transaction' : 'New transaction'}
      submitLabel={kind === 'income' ? 'Save income' : 'Save expense'}
      editor={form}
      onDelete={deleteTransaction}
    >
      <TransactionFields {...editor} />
    </FormSheet>
  );
}
