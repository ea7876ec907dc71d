import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/hooks/account/useAccount';
import { useTheme } from '@/hooks/useTheme';

function useScrollProps(refreshContent?: () => unknown) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const { sync } = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await (refreshContent ? refreshContent() : sync.requestSync());
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: { paddingHorizontal: 16, paddingBottom: insets.bottom + 24 },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={palette.muted}
        colors={[palette.chart]}
      />
    ),
  } satisfies ScrollViewProps;
}

/** A screen's cards, with its margins and pull to refresh. */
export function ScreenScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...useScrollProps()}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Cards that scroll with the list, above its rows. */
  header?: ReactNode;
  /** Awaited on pull to refresh, in place of a sync. */
  refreshContent?: () => unknown;
}

// A row that is added at the top must come into view, not extend the list above it.
const NO_POSITION_ANCHOR = { disabled: true };

/** The virtualised form of ScreenScroll. */
export function ScreenList<Item>({ header, refreshContent, ...props }: ScreenListProps<Item>) {
  return (
    <FlashList
      {...useScrollProps(refreshContent)}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      {...props}
    />
  );
}

/** The ItemSeparatorComponent of a list of cards. */
export function CardGap() {
  return <View className="h-3" />;
}
