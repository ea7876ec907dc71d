import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { AmountField, NumberField } from '@/components/forms/NumberFields';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { TaxFormValues } from '@/domain/calculators/purchaseForm';
import { formatMoney } from '@/domain/money/formatMoney';
import type { PurchaseForm } from '@/hooks/calculators/usePurchaseForm';

const EMPTY_BAND = { above: '', ratePct: '', isOnWholePrice: false };

export function BandFields({ form, taxIndex }: { form: PurchaseForm; taxIndex: number }) {
  const { control, currency } = form;
  const tax = form.values.taxes[taxIndex];
  const path = `taxes.${taxIndex}` as const;
  const amountProps = { control, currency };
  const replaceBands = (bands: TaxFormValues['bands']): void =>
    form.replaceTax(taxIndex, { ...tax, bands });

  return (
    <>
      {tax.bands.map((band, index) => (
        <View key={index} className="-mr-3 flex-row">
          <View className="mr-2 flex-[8]">
            {index === 0 ? (
              <FieldFrame label="Band 1 above">
                <View className="min-h-12 justify-center rounded-xl bg-inset px-3">
                  <Text color="muted">{formatMoney(0, currency)}</Text>
                </View>
              </FieldFrame>
            ) : (
              <AmountField
                {...amountProps}
                name={`${path}.bands.${index}.above`}
                label={`Band ${index + 1} above`}
              />
            )}
          </View>
          <View className="flex-[5]">
            <NumberField
              control={control}
              name={`${path}.bands.${index}.ratePct`}
              label={`Rate ${index + 1}`}
              suffix="%"
              placeholder="0"
              hint={band.isOnWholePrice ? 'Of whole price' : undefined}
            />
          </View>
          <View className="w-11 pt-[26px]">
            {index > 0 && (
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove band ${index + 1}`}
                onPress={() => replaceBands(tax.bands.filter((candidate) => candidate !== band))}
              />
            )}
          </View>
        </View>
      ))}
      <Button
        variant="text"
        isCompact
        icon={Plus}
        label="Add a band"
        onPress={() => replaceBands([...tax.bands, EMPTY_BAND])}
      />
      {tax.published.minimumPrice !== undefined && (
        <AmountField
          {...amountProps}
          name={`${path}.minimumPrice`}
          label="Not charged below"
          hint="From this price on, the bands apply in full."
        />
      )}
      {tax.published.minimumTax !== undefined && (
        <AmountField {...amountProps} name={`${path}.minimumTax`} label="Minimum charge" />
      )}
    </>
  );
}
