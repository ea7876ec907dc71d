import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { NoticeProps } from '@/components/ui/Notice';
import { describeAccess } from '@/domain/account/access';
import { countDays, toLocalDate } from '@/domain/dates/calendar';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/useToday';

const TRIAL_NOTICE_DAY_COUNT = 3;

/** Returns the banner for a trial's last days, the grace period or the read-only state. */
export function useAccessNotice(): NoticeProps | null {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const action = { label: 'Subscribe', onPress: () => navigate('Paywall') };

  if (profile.subscription === 'none')
    return { tone: 'accent', icon: Lock, message: 'Read-only. You can view and export.', action };
  const isTrialEnding =
    profile.isTrial && countDays(today, toLocalDate(profile.accessUntil)) <= TRIAL_NOTICE_DAY_COUNT;
  if (profile.subscription === 'grace' || isTrialEnding)
    return {
      tone: 'accent',
      icon: Hourglass,
      message: `${describeAccess(profile, today).detail}.`,
      action,
    };
  return null;
}
