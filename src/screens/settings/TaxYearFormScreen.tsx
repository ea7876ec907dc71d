import { FieldRow } from '@/components/forms/FieldFrame';
import { FormSheet } from '@/components/forms/FormScreen';
import { NumberField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { Text } from '@/components/ui/Text';
import { taxYearFormSchema } from '@/domain/account/settingsForms';
import { MONTH_OPTIONS } from '@/domain/forms/fields';
import { useProfile } from '@/hooks/account/useProfile';
import { useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { useEditorForm } from '@/hooks/forms/useEditorForm';

export function TaxYearFormScreen() {
  const profile = useProfile();
  const form = useEditorForm({
    schema: taxYearFormSchema,
    defaultValues: {
      taxYearStartMonth: String(profile.taxYearStartMonth),
      taxYearStartDay: String(profile.taxYearStartDay),
    },
    onSave: useUpdateProfile(),
    needsWriteAccess: false,
  });

  return (
    <FormSheet title="Tax year" submitLabel="Save tax year" editor={form}>
      <Text color="muted">This applies to every owner that doesn’t have its own tax year.</Text>
      <FieldRow>
        <SelectField
          control={form.control}
          name="taxYearStartMonth"
          label="Starts in"
          options={MONTH_OPTIONS}
        />
        <NumberField
          control={form.control}
          name="taxYearStartDay"
          label="On day"
          inputMode="numeric"
          isLast
        />
      </FieldRow>
    </FormSheet>
  );
}
