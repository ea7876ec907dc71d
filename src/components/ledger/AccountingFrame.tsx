import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabScreen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useReviewCount } from '@/hooks/bookings/useBookings';
import type { AccountingView, TabScreenProps } from '@/navigation/routes';

interface AccountingFrameProps {
  view: AccountingView;
  actions: ReactNode;
  children: ReactNode;
}

/** The title and the view switch that every view of the Accounting tab shares. */
export function AccountingFrame({ view, actions, children }: AccountingFrameProps) {
  const navigation = useNavigation<TabScreenProps<'Accounting'>['navigation']>();
  const reviewCount = useReviewCount();
  return (
    <TabScreen title="Accounting" actions={actions}>
      <View className="px-4 pb-3">
        <SegmentedControl<AccountingView>
          label="View"
          options={[
            { value: 'transactions', label: 'Transactions' },
            { value: 'bills', label: 'Bills' },
            { value: 'bookings', label: 'Bookings', badgeCount: reviewCount },
            { value: 'taxYear', label: 'Tax year' },
          ]}
          value={view}
          onChange={(selectedView) => navigation.setParams({ view: selectedView })}
        />
      </View>
      {children}
    </TabScreen>
  );
}
