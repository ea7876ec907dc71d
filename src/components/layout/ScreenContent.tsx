import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useManualSync } from '@/hooks/sync/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';

function useScrollProps() {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const { isRefreshing, refreshRecords } = useManualSync();
  return {
    contentContainerStyle: { paddingHorizontal: 16, paddingBottom: insets.bottom + 24 },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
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
}

// A row that is added at the top must come into view, not extend the list above it.
const NO_POSITION_ANCHOR = { disabled: true };

/** The virtualised form of ScreenScroll. */
export function ScreenList<Item>({ header, ...props }: ScreenListProps<Item>) {
  return (
    <FlashList
      {...useScrollProps()}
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
