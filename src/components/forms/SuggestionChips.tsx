import {
  useWatch,
  type FieldPath,
  type FieldValues,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';

interface SuggestionChipsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  suggestions: readonly string[];
}

/** Fills the text field of the same name with one tap. */
export function SuggestionChips<Values extends FieldValues, Output>({
  form,
  name,
  suggestions,
}: SuggestionChipsProps<Values, Output>) {
  const value: string = useWatch({ control: form.control, name });
  if (suggestions.length === 0 || form.formState.disabled) return null;
  return (
    <ChipRow>
      <ChoiceChips
        variant="inset"
        options={suggestions.map((label) => ({ value: label, label }))}
        value={value}
        onChange={(text) =>
          form.setValue(name, text as PathValue<Values, FieldPath<Values>>, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </ChipRow>
  );
}
