import CloudOff from 'lucide-react-native/icons/cloud-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { Logo } from '@/components/artwork/Logo';
import { PropertyArtwork } from '@/components/artwork/PropertyArtwork';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function Introduction() {
  return (
    <View className="gap-5 px-4 pt-4">
      <View className="flex-row items-center gap-3">
        <Logo size={40} />
        <Text variant="title">Deedbook</Text>
      </View>
      <PropertyArtwork type="flat" className="h-52 rounded-[20px]" />
      <View>
        <Text variant="display" role="heading" className="pb-2">
          Know what every property earns.
        </Text>
        <ListRow
          icon={TrendingUp}
          title="Equity, yield and cash flow"
          detail="For each property and each owner"
        />
        <ListRow
          icon={Wallet}
          title="Books ready for tax season"
          detail="Rent, bookings and bills in one place"
        />
        <ListRow
          icon={CloudOff}
          title="Works without signal"
          detail="Syncs when you’re back online"
        />
      </View>
    </View>
  );
}
