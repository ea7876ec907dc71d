import { BankingFields } from '@/components/bills/form/BankingFields';
import { PayeeFields } from '@/components/bills/form/PayeeFields';
import { ScheduleFields } from '@/components/bills/form/ScheduleFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { useBillForm } from '@/hooks/bills/useBillForm';
import type { ScreenProps } from '@/navigation/routes';

export function BillFormScreen({ route }: ScreenProps<'BillForm'>) {
  const editor = useBillForm(route.params?.draft);
  const { form, deleteBill } = editor;
  return (
    <FormScreen
      title={deleteBill ? 'Edit bill' : 'New bill'}
      submitLabel="Save bill"
      editor={form}
      onDelete={deleteBill}
    >
      <PayeeFields {...editor} />
      <ScheduleFields {...editor} />
      <BankingFields {...editor} />
    </FormScreen>
  );
}
