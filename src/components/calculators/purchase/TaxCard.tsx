import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeTaxDates, formatOptionalMoney } from '@/domain/calculators/labels';
import { isTaxEdited, toTaxFormValues } from '@/domain/calculators/purchaseForm';
import { formatDate } from '@/domain/dates/formatDate';
import type { PurchaseForm } from '@/hooks/calculators/usePurchaseForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';
import { BandFields } from './BandFields';

export function TaxCard({ form, taxIndex }: { form: PurchaseForm; taxIndex: number }) {
  const today = useToday();
  const editor = useDisclosure();
  const tax = form.values.taxes[taxIndex];
  const { published } = tax;
  const line = form.isValid ? form.costs?.taxLines.at(taxIndex) : undefined;

  // PurchaseFields holds the only input of such a tax.
  if (published.isUserEntered) return null;
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="bodyMedium" className="flex-1">
            {published.name}
          </Text>
          <Figure>{formatOptionalMoney(line?.amountCents ?? null, form.currency)}</Figure>
        </View>
        <Text variant="caption" color="muted">
          {describeTaxDates(published)}
        </Text>
      </View>
      {published.effectiveTo !== undefined && today > published.effectiveTo && (
        <Notice
          tone="accent"
          message={`These bands ended on ${formatDate(published.effectiveTo)}. Check the current ones.`}
        />
      )}
      {editor.isOpen ? (
        <BandFields form={form} taxIndex={taxIndex} />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon={Pencil}
          label="Edit bands"
          accessibilityLabel={`Edit bands of ${published.name}`}
          onPress={editor.open}
        />
      )}
      {isTaxEdited(tax) && (
        <Notice
          tone="accent"
          message="You changed the published bands."
          action={{
            label: 'Reset',
            onPress: () => form.replaceTax(taxIndex, toTaxFormValues(published)),
          }}
        />
      )}
    </Card>
  );
}
