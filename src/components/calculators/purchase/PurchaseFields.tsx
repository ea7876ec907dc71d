import { DepositField } from '@/components/calculators/DepositField';
import { SwitchField } from '@/components/forms/ChoiceFields';
import { FieldRow } from '@/components/forms/FieldFrame';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { SelectField } from '@/components/forms/SelectField';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { PurchaseForm } from '@/hooks/calculators/usePurchaseForm';

export function PurchaseFields({ form }: { form: PurchaseForm }) {
  const { control, currency, region, regions, values, reloadRegion, reloadTaxes } = form;
  const userEnteredIndex = values.taxes.findIndex(({ published }) => published.isUserEntered);

  return (
    <Card>
      <FieldRow>
        <AmountField control={control} name="priceCents" label="Price" currency={currency} />
        <DepositField
          control={control}
          name="depositCents"
          currency={currency}
          depositCents={form.costs?.depositCents}
          isLast
        />
      </FieldRow>
      {regions.length > 1 && (
        <SelectField
          control={control}
          name="region"
          label="Region"
          options={regions.map(({ key, name }) => ({ value: key, label: name }))}
          onEdit={reloadRegion}
        />
      )}
      {region.scales.length > 1 && (
        <SelectField
          control={control}
          name="scale"
          label="Buyer"
          options={region.scales.map(({ key, label }) => ({ value: key, label }))}
          onEdit={reloadTaxes}
        />
      )}
      {userEnteredIndex >= 0 && (
        <NumberField
          control={control}
          name={`taxes.${userEnteredIndex}.bands.0.ratePct`}
          label={`${values.taxes[userEnteredIndex].published.name} rate`}
          suffix="%"
          placeholder="0"
          hint="States, counties and cities set it, and the seller often pays. Enter your share."
          isLast
        />
      )}
      {region.isVatSaleExempt && (
        <SwitchField
          control={control}
          name="isVatSale"
          label="The price includes VAT"
          hint="A VAT sale pays no transfer duty."
          onEdit={reloadTaxes}
        />
      )}
      {region.foreignBuyerSurcharge && (
        <SwitchField
          control={control}
          name="isForeignBuyer"
          label={region.foreignBuyerSurcharge.name}
          onEdit={reloadTaxes}
        />
      )}
      {region.scales.every(({ duties }) => duties.length === 0) && (
        <Notice message={`${region.name} has no duty on buying a property.`} />
      )}
    </Card>
  );
}
