import { toAmountInput } from '@/domain/forms/fields';
import { createValuationFormSchema } from '@/domain/portfolio/datedValueForm';
import { buildValuation, buildValuationWrites } from '@/domain/portfolio/valuationWrites';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useToday } from '@/hooks/useToday';
import type { Draft, Property } from '@/lib/api/types';
import { useValuations } from './useProperties';

export function useValuationForm(property: Property, valuation?: Draft<'valueHistories'>) {
  const today = useToday();
  const valuations = useValuations(property.id);
  const saveWrites = useSaveWrites();

  const form = useEditorForm({
    schema: createValuationFormSchema(property.purchaseDate, today),
    defaultValues: { value: toAmountInput(valuation?.value), date: valuation?.date ?? today },
    onSave: ({ date, value }) =>
      saveWrites(
        buildValuationWrites(property, valuations, {
          added: buildValuation(property.id, date, value),
          removed: valuation,
        }),
      ),
  });

  function removeValuation(removed: Draft<'valueHistories'>): Promise<boolean> {
    const writes = buildValuationWrites(property, valuations, { removed });
    const undoWrites = writes.map(({ collection }) =>
      collection === 'properties'
        ? buildWrite('save', 'properties', property)
        : buildWrite('save', 'valueHistories', removed),
    );
    return saveWrites(writes, { message: 'Valuation deleted', undoWrites });
  }

  return {
    form,
    deleteValuation: valuation && (() => form.closeAfter(() => removeValuation(valuation))),
  };
}
