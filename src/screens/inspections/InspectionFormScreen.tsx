import { SegmentedField } from '@/components/forms/ChoiceFields';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { NoPropertiesNotice } from '@/components/properties/NoPropertiesNotice';
import { Notice } from '@/components/ui/Notice';
import { getMaxRecordDate } from '@/domain/dates/calendar';
import { formatDate } from '@/domain/dates/formatDate';
import { toOptions, toRecordOptions } from '@/domain/forms/fields';
import { KIND_LABELS } from '@/domain/inspections/checklist';
import { useInspectionForm } from '@/hooks/inspections/useInspectionForm';
import { useProperties } from '@/hooks/properties/useProperties';
import { useToday } from '@/hooks/useToday';
import type { Inspection } from '@/lib/api/types';
import type { ScreenProps } from '@/navigation/routes';

function MoveInNotice({ moveIn }: { moveIn?: Inspection }) {
  if (!moveIn)
    return (
      <Notice message="There’s no earlier move-in to compare with, so this starts from the usual rooms." />
    );
  const name = moveIn.status === 'draft' ? 'unfinished move-in' : 'move-in';
  return (
    <Notice
      tone="primary"
      message={`Starts from the ${name} of ${formatDate(moveIn.date)} and shows each earlier condition.`}
    />
  );
}

export function InspectionFormScreen({ route }: ScreenProps<'InspectionForm'>) {
  const { form, isNew, kind, propertyId, moveIn } = useInspectionForm(route.params?.draft);
  const properties = useProperties();
  const today = useToday();
  const { control } = form;

  return (
    <FormSheet
      title={isNew ? 'New inspection' : 'Date and tenant'}
      submitLabel={isNew ? 'Start inspection' : 'Save inspection'}
      editor={form}
      isNew={isNew}
    >
      <NoPropertiesNotice />
      {isNew && (
        <>
          <SegmentedField
            control={control}
            name="kind"
            label="Kind"
            options={toOptions(KIND_LABELS)}
          />
          <SelectField
            control={control}
            name="propertyId"
            label="Property"
            placeholder="Choose a property"
            options={toRecordOptions(properties)}
          />
        </>
      )}
      <DateField control={control} name="date" label="Date" maxDate={getMaxRecordDate(today)} />
      <TextField
        control={control}
        name="tenantLabel"
        label="Tenant"
        placeholder={(isNew && moveIn?.tenantLabel) || 'Optional'}
        autoCapitalize="words"
        isLast
      />
      {isNew && kind === 'move_out' && propertyId !== '' && <MoveInNotice moveIn={moveIn} />}
    </FormSheet>
  );
}
