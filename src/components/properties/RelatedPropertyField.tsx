import type { FieldValues } from 'react-hook-form';
import { SelectField } from '@/components/forms/SelectField';
import { toRecordOptions } from '@/domain/forms/fields';
import type { FieldProps } from '@/hooks/forms/useChoiceField';
import { useProperties } from '@/hooks/properties/useProperties';

/** The field's value is a property's id, or '' for none. */
export function RelatedPropertyField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const options = [{ value: '', label: 'No property' }, ...toRecordOptions(useProperties())];
  return (
    <SelectField label="Property" placeholder="Deleted property" options={options} {...props} />
  );
}
