import { View } from 'react-native';
import { CashFlowCard } from '@/components/dashboard/CashFlowCard';
import { DebtEquityCard } from '@/components/dashboard/DebtEquityCard';
import { NeedsAttention } from '@/components/dashboard/NeedsAttention';
import { PortfolioValueCard } from '@/components/dashboard/PortfolioValueCard';
import { QuickActions } from '@/components/dashboard/QuickActions';
import { NearestGoalSection } from '@/components/goals/NearestGoalSection';
import { TabScreen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenContent';
import { CurrencySwitch } from '@/components/ledger/CurrencySwitch';
import { OwnerFilter } from '@/components/owners/OwnerFilter';
import { EmptyPortfolio } from '@/components/properties/EmptyPortfolio';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { StillLookingSection } from '@/components/tools/StillLookingSection';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export function DashboardScreen() {
  const { isLoaded, hasPortfolio, figures, trend, propertyCount, ownerId, selectOwner } =
    useDashboard();

  return (
    <TabScreen
      title="Dashboard"
      actions={
        hasPortfolio && (
          <View className="max-w-[48%] flex-row">
            <OwnerFilter emptyLabel="All owners" value={ownerId} onChange={selectOwner} />
          </View>
        )
      }
    >
      <ScreenScroll>
        {!isLoaded && <FirstLoad heights={[230, 120, 170]} />}
        {isLoaded && !hasPortfolio && (
          <>
            <EmptyPortfolio />
            <StillLookingSection />
          </>
        )}
        {hasPortfolio && (
          <>
            <CurrencySwitch />
            <PortfolioValueCard
              valueCents={figures.valueCents}
              propertyCount={propertyCount}
              trend={trend}
            />
            <DebtEquityCard figures={figures} />
            <CashFlowCard figures={figures} />
            <QuickActions />
            <NeedsAttention />
            <NearestGoalSection />
          </>
        )}
      </ScreenScroll>
    </TabScreen>
  );
}
