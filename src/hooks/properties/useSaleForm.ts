import { toAmountInput } from '@/domain/forms/fields';
import { createSaleFormSchema } from '@/domain/portfolio/datedValueForm';
import { buildWrite } from '@/domain/records/writes';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useSaveWrites } from '@/hooks/records/useSaveWrites';
import { useToday } from '@/hooks/useToday';
import type { Property } from '@/lib/api/types';

export function useSaleForm(property: Property) {
  const today = useToday();
  const saveWrites = useSaveWrites();

  function saveSale(
    sale: Pick<Property, 'saleDate' | 'salePrice'>,
    message: string,
  ): Promise<boolean> {
    return saveWrites([buildWrite('save', 'properties', { ...property, ...sale })], {
      message,
      undoWrites: [buildWrite('save', 'properties', property)],
    });
  }

  const form = useEditorForm({
    schema: createSaleFormSchema(property.purchaseDate, today),
    defaultValues: {
      salePrice: toAmountInput(property.salePrice ?? property.currentValue),
      saleDate: property.saleDate ?? today,
    },
    onSave: (sale) => saveSale(sale, `${property.name} marked as sold`),
  });

  const cancelSale = (): Promise<void> =>
    form.closeAfter(() =>
      saveSale({ saleDate: null, salePrice: null }, `${property.name} is back in your portfolio`),
    );

  return { form, cancelSale };
}
