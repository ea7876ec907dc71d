import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { ValueRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getCategoryLabel } from '@/domain/ledger/categories';
import { formatMoney } from '@/domain/money/formatMoney';
import type { PropertyBreakdown } from '@/domain/tax/breakdown';
import { getSignedTotal, type CategoryTotal } from '@/domain/tax/ownerSummary';
import { useCountry } from '@/hooks/account/useProfile';
import type { Currency } from '@/lib/api/types';

interface BreakdownCardProps {
  breakdown: PropertyBreakdown;
  currency: Currency;
  onOpen: (total: CategoryTotal) => void;
}

export function BreakdownCard({
  breakdown: { name, netCents, categories },
  currency,
  onOpen,
}: BreakdownCardProps) {
  const { vocabulary } = useCountry();
  return (
    <ListCard>
      <ValueRow label={name} value={formatMoney(netCents, currency)} isTotal />
      {categories.map((total) => (
        <Pressable
          key={`${total.kind}:${total.category}`}
          role="button"
          onPress={() => onOpen(total)}
          className="-mr-1 min-h-11 flex-row items-center gap-1 py-2 active:opacity-60"
        >
          <Text color="muted" numberOfLines={2} className="flex-1">
            {getCategoryLabel(total.category, vocabulary)}
          </Text>
          <Figure variant="bodyMedium" color={total.kind === 'income' ? 'positive' : 'foreground'}>
            {formatMoney(getSignedTotal(total), currency, { showPlus: true })}
          </Figure>
          <Icon icon={ChevronRight} color="muted" size={16} />
        </Pressable>
      ))}
    </ListCard>
  );
}
