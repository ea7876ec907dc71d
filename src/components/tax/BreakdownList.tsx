import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardGap, ScreenList } from '@/components/layout/ScreenContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { listBreakdownSections, type BreakdownSection } from '@/domain/tax/breakdown';
import type { CategoryTotal, OwnerSummary } from '@/domain/tax/ownerSummary';
import { useRecordsById } from '@/hooks/records/useRecords';
import { BreakdownCard } from './BreakdownCard';

interface BreakdownListProps {
  summary: OwnerSummary;
  taxYear: number;
  header: ReactNode;
}

function SectionHeader({ title, explanation }: BreakdownSection) {
  return (
    <View className="pt-2">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {explanation ? (
        <Text variant="caption" color="muted">
          {explanation}
        </Text>
      ) : null}
    </View>
  );
}

export function BreakdownList({ summary, taxYear, header }: BreakdownListProps) {
  const { navigate } = useNavigation();
  const propertiesById = useRecordsById('properties');
  const items = useMemo(
    () =>
      listBreakdownSections(summary, propertiesById).flatMap((section) => [
        section,
        ...section.properties,
      ]),
    [propertiesById, summary],
  );

  const openTransactions = ({ propertyId, category, kind }: CategoryTotal): void =>
    navigate('Transactions', {
      selection: { taxYear, ownerId: summary.owner.id, propertyId, category, kind },
    });

  return (
    <ScreenList
      header={header}
      data={items}
      keyExtractor={(item) => ('title' in item ? item.title : item.key)}
      getItemType={(item) => ('title' in item ? 'section' : 'property')}
      renderItem={({ item }) =>
        'title' in item ? (
          <SectionHeader {...item} />
        ) : (
          <BreakdownCard breakdown={item} currency={summary.currency} onOpen={openTransactions} />
        )
      }
      ItemSeparatorComponent={CardGap}
      ListEmptyComponent={
        <EmptyState
          icon={Wallet}
          tone="neutral"
          title="Nothing in this tax year"
          message="This owner’s income and expenses appear here by property and category."
        />
      }
    />
  );
}
