import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTimeZoneUpdate } from '@/hooks/account/useTimeZoneUpdate';
import { useQueryListeners } from '@/hooks/online/useQueryListeners';
import { useTheme } from '@/hooks/useTheme';
import { PaywallScreen } from '@/screens/account/PaywallScreen';
import { TransactionFormScreen } from '@/screens/accounting/TransactionFormScreen';
import { TransactionsScreen } from '@/screens/accounting/TransactionsScreen';
import { AdvisorScreen } from '@/screens/advisor/AdvisorScreen';
import { BillFormScreen } from '@/screens/bills/BillFormScreen';
import { BookingFormScreen } from '@/screens/bookings/BookingFormScreen';
import { CalendarLinkFormScreen } from '@/screens/bookings/CalendarLinkFormScreen';
import { CalendarLinksScreen } from '@/screens/bookings/CalendarLinksScreen';
import { PropertyBookingsScreen } from '@/screens/bookings/PropertyBookingsScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { ModerationScreen } from '@/screens/community/ModerationScreen';
import { PostFormScreen } from '@/screens/community/PostFormScreen';
import { PostScreen } from '@/screens/community/PostScreen';
import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { GoalFormScreen } from '@/screens/goals/GoalFormScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { ImportFileScreen } from '@/screens/imports/ImportFileScreen';
import { ImportsScreen } from '@/screens/imports/ImportsScreen';
import { InspectionFormScreen } from '@/screens/inspections/InspectionFormScreen';
import { InspectionItemFormScreen } from '@/screens/inspections/InspectionItemFormScreen';
import { InspectionPhotoScreen } from '@/screens/inspections/InspectionPhotoScreen';
import { InspectionScreen } from '@/screens/inspections/InspectionScreen';
import { InspectionsScreen } from '@/screens/inspections/InspectionsScreen';
import { RoomFormScreen } from '@/screens/inspections/RoomFormScreen';
import { ArticleScreen } from '@/screens/learn/ArticleScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { PhotoScreen } from '@/screens/media/PhotoScreen';
import { UploadsScreen } from '@/screens/media/UploadsScreen';
import { OwnerFormScreen } from '@/screens/owners/OwnerFormScreen';
import { OwnersScreen } from '@/screens/owners/OwnersScreen';
import { CaptionFormScreen } from '@/screens/photos/CaptionFormScreen';
import { PropertyPhotoScreen } from '@/screens/photos/PropertyPhotoScreen';
import { PropertyPhotosScreen } from '@/screens/photos/PropertyPhotosScreen';
import { PropertyDetailScreen } from '@/screens/properties/PropertyDetailScreen';
import { PropertyFormScreen } from '@/screens/properties/PropertyFormScreen';
import { SaleFormScreen } from '@/screens/properties/SaleFormScreen';
import { ValuationFormScreen } from '@/screens/properties/ValuationFormScreen';
import { ValueHistoryScreen } from '@/screens/properties/ValueHistoryScreen';
import { DisplayNameFormScreen } from '@/screens/settings/DisplayNameFormScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TaxYearFormScreen } from '@/screens/settings/TaxYearFormScreen';
import { NotSavedScreen } from '@/screens/sync/NotSavedScreen';
import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';
import { AccountantPackScreen } from '@/screens/tax/AccountantPackScreen';
import { BondInterestFormScreen } from '@/screens/tax/BondInterestFormScreen';
import { OwnerTaxScreen } from '@/screens/tax/OwnerTaxScreen';
import { DocumentFormScreen } from '@/screens/vault/DocumentFormScreen';
import { DocumentScreen } from '@/screens/vault/DocumentScreen';
import { VaultScreen } from '@/screens/vault/VaultScreen';
import { VaultTabFormScreen } from '@/screens/vault/VaultTabFormScreen';
import { VaultTabsScreen } from '@/screens/vault/VaultTabsScreen';
import { PaywallTrigger } from './PaywallTrigger';
import { BondCalculatorScreen } from '@/screens/tools/BondCalculatorScreen';
import { BuyToLetScreen } from '@/screens/tools/BuyToLetScreen';
import { GrowthScreen } from '@/screens/tools/GrowthScreen';
import { PurchaseCostsScreen } from '@/screens/tools/PurchaseCostsScreen';
import { StressTestScreen } from '@/screens/tools/StressTestScreen';
import { RouteLayout } from './RouteLayout';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

const FULL_SCREEN_FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};
const PHOTO_VIEWER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'fade',
};
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};

const PAYWALL_STATE = { routes: [{ name: 'Tabs' }, { name: 'Paywall' }] };

function useNavigationTheme(): Theme {
  const { scheme, palette } = useTheme();
  return useMemo(() => {
    const { primary, background, surface, foreground, border, accent } = palette;
    const colors = {
      primary,
      background,
      card: surface,
      text: foreground,
      border,
      notification: accent,
    };
    return { ...(scheme === 'dark' ? DarkTheme : DefaultTheme), colors };
  }, [palette, scheme]);
}

export function RootNavigator({ startsWithPaywall }: { startsWithPaywall: boolean }) {
  useQueryListeners();
  useTimeZoneUpdate();

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={startsWithPaywall ? PAYWALL_STATE : undefined}
    >
      <Stack.Navigator
        initialRouteName="Tabs"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      >
        <Stack.Screen name="AccountantPack" component={AccountantPackScreen} />
        <Stack.Screen name="Advisor" component={AdvisorScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="BondCalculator" component={BondCalculatorScreen} />
        <Stack.Screen name="BuyToLet" component={BuyToLetScreen} />
        <Stack.Screen name="CalendarLinks" component={CalendarLinksScreen} />
        <Stack.Screen name="Community" component={CommunityScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="Growth" component={GrowthScreen} />
        <Stack.Screen name="Imports" component={ImportsScreen} />
        <Stack.Screen name="Inspection" component={InspectionScreen} />
        <Stack.Screen name="Inspections" component={InspectionsScreen} />
        <Stack.Screen name="Learn" component={LearnScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="NotSaved" component={NotSavedScreen} />
        <Stack.Screen name="Owners" component={OwnersScreen} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="PropertyBookings" component={PropertyBookingsScreen} />
        <Stack.Screen name="OwnerTax" component={OwnerTaxScreen} />
        <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
        <Stack.Screen name="PropertyPhotos" component={PropertyPhotosScreen} />
        <Stack.Screen name="PurchaseCosts" component={PurchaseCostsScreen} />
        <Stack.Screen name="StressTest" component={StressTestScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Transactions" component={TransactionsScreen} />
        <Stack.Screen name="Uploads" component={UploadsScreen} />
        <Stack.Screen name="ValueHistory" component={ValueHistoryScreen} />
        <Stack.Screen name="Vault" component={VaultScreen} />
        <Stack.Screen name="VaultTabs" component={VaultTabsScreen} />

        <Stack.Group screenOptions={FULL_SCREEN_FORM_OPTIONS}>
          <Stack.Screen name="BillForm" component={BillFormScreen} />
          <Stack.Screen name="BondInterestForm" component={BondInterestFormScreen} />
          <Stack.Screen name="ImportFile" component={ImportFileScreen} />
          <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
        </Stack.Group>

        <Stack.Group screenOptions={PHOTO_VIEWER_OPTIONS}>
          <Stack.Screen name="InspectionPhoto" component={InspectionPhotoScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="PropertyPhoto" component={PropertyPhotoScreen} />
        </Stack.Group>

        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="BookingForm" component={BookingFormScreen} />
          <Stack.Screen name="CalendarLinkForm" component={CalendarLinkFormScreen} />
          <Stack.Screen name="CaptionForm" component={CaptionFormScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
          <Stack.Screen name="DisplayNameForm" component={DisplayNameFormScreen} />
          <Stack.Screen name="GoalForm" component={GoalFormScreen} />
          <Stack.Screen name="InspectionForm" component={InspectionFormScreen} />
          <Stack.Screen name="InspectionItemForm" component={InspectionItemFormScreen} />
          <Stack.Screen name="OwnerForm" component={OwnerFormScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="PostForm" component={PostFormScreen} />
          <Stack.Screen name="RoomForm" component={RoomFormScreen} />
          <Stack.Screen name="SaleForm" component={SaleFormScreen} />
          <Stack.Screen name="TaxYearForm" component={TaxYearFormScreen} />
          <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
          <Stack.Screen name="ValuationForm" component={ValuationFormScreen} />
          <Stack.Screen name="VaultTabForm" component={VaultTabFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <PaywallTrigger />
    </NavigationContainer>
  );
}
