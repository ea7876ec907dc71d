import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeAccess } from '@/domain/account/access';
import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/useToday';

const STATUS_ICONS = { active: BadgeCheck, grace: Hourglass, none: Lock };

export function ProfileCard() {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const { displayName, email, subscription, isTrial } = profile;
  const [initial = ''] = displayName;
  const isActive = subscription === 'active';

  return (
    <ListCard>
      <ListRow
        title={displayName}
        detail={email}
        leading={
          <View
            aria-hidden
            className="h-10 w-10 items-center justify-center rounded-full bg-primary"
          >
            <Text variant="heading" color="on-primary" allowFontScaling={false}>
              {initial.toUpperCase()}
            </Text>
          </View>
        }
        onPress={() => navigate('DisplayNameForm')}
      />
      <ListRow
        {...describeAccess(profile, today)}
        icon={STATUS_ICONS[subscription]}
        tone={isActive ? 'positive' : 'accent'}
        onPress={isActive && !isTrial ? undefined : () => navigate('Paywall')}
      />
    </ListCard>
  );
}
