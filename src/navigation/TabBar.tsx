import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Calculator from 'lucide-react-native/icons/calculator';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Wallet from 'lucide-react-native/icons/wallet';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Properties: Building2,
  Accounting: Wallet,
  Tools: Calculator,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-0.5"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="flex-1 items-center gap-1 pt-2 active:opacity-60"
          >
            <View
              className={`h-8 w-14 items-center justify-center overflow-hidden rounded-2xl ${isSelected ? 'bg-primary-soft' : 'bg-transparent'}`}
            >
              <Icon icon={TAB_ICONS[route.name as keyof TabParams]} color={color} size={22} />
            </View>
            <Text variant="small" color={color} numberOfLines={1} allowFontScaling={false}>
              {route.name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
