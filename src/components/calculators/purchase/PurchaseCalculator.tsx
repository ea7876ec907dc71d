import { CalculatorLayout } from '@/components/calculators/CalculatorLayout';
import { Section } from '@/components/ui/Section';
import type { CalculatorSource } from '@/hooks/calculators/useCalculatorSource';
import { usePurchaseForm } from '@/hooks/calculators/usePurchaseForm';
import { FeeFields } from './FeeFields';
import { PurchaseFields } from './PurchaseFields';
import { CashChart, CostList, PurchaseSummary } from './PurchaseResults';
import { TaxCard } from './TaxCard';

export function PurchaseCalculator({ source }: { source: CalculatorSource }) {
  const form = usePurchaseForm(source);
  const { costs, currency, isValid } = form;

  return (
    <CalculatorLayout
      source={source}
      isValid={isValid}
      summary={<PurchaseSummary costs={isValid ? costs : undefined} currency={currency} />}
      fields={<PurchaseFields form={form} />}
      results={
        costs && (
          <>
            <CashChart costs={costs} currency={currency} />
            <CostList costs={costs} currency={currency} />
          </>
        )
      }
      assumptions={
        <Section title="Assumptions">
          {form.values.taxes.map(({ published }, index) => (
            <TaxCard key={`${index} ${published.name}`} form={form} taxIndex={index} />
          ))}
          <FeeFields form={form} />
        </Section>
      }
      proposal={costs && { metric: 'portfolio_value', change: costs.priceCents }}
    />
  );
}
