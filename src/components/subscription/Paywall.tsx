import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { Logo } from '@/components/artwork/Logo';
import { NoLockPrompt } from '@/components/bills/NoLockPrompt';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { describeAccess } from '@/domain/account/access';
import { useAccountExport } from '@/hooks/account/useAccountExport';
import { useProfile } from '@/hooks/account/useProfile';
import { useBilling } from '@/hooks/subscription/useBilling';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useToday } from '@/hooks/useToday';

const BENEFITS = [
  {
    icon: Building2,
    title: 'Unlimited properties and owners',
    detail: 'People, companies and trusts',
  },
  { icon: Repeat, title: 'Automatic bookkeeping', detail: 'Rent, bills and booking calendars' },
  { icon: ClipboardCheck, title: 'Inspections and vault', detail: 'With photos and PDF reports' },
  { icon: Sparkles, title: 'Advisor and community', detail: '30 questions a day' },
];

export function Paywall() {
  const { goBack } = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const { exportAccount, isExporting, unlock } = useAccountExport();
  const isOnline = useIsOnline();
  const { purchaseAccess, restoreAccess, isPurchasing, isRestoring } = useBilling();

  return (
    <ScreenBackground>
      <View className="min-h-16 justify-center px-4">
        <IconButton icon={X} label="Close" onPress={goBack} />
      </View>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <View className="items-center gap-2 pb-2">
          <Logo size={64} />
          <Text variant="title" role="heading" className="pt-1 text-center">
            Keep your books up to date
          </Text>
          <Text color="muted" className="text-center">
            {describeAccess(profile, today).detail}.{'\n'}
            {profile.subscription === 'none'
              ? 'Subscribe to add and edit again.'
              : 'Subscribe to keep adding and editing.'}
          </Text>
        </View>
        {!isOnline && <Notice icon={CloudOff} message="You’re offline. Connect to subscribe." />}
        <ListCard>
          {BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </ListCard>
        <Notice
          tone="primary"
          icon={ShieldCheck}
          message="Your records stay yours. You can always view them and export everything."
          action={
            isOnline
              ? { label: isExporting ? 'Exporting…' : 'Export', onPress: exportAccount }
              : undefined
          }
        />
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Subscribe"
          isDisabled={!isOnline}
          isLoading={isPurchasing}
          onPress={purchaseAccess}
        />
        <Button
          variant="text"
          isCompact
          label="Restore access"
          isDisabled={!isOnline}
          isLoading={isRestoring}
          onPress={restoreAccess}
        />
      </ScreenFooter>
      <NoLockPrompt unlock={unlock} />
    </ScreenBackground>
  );
}
