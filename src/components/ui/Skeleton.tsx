import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulsing blocks in the shape of the cards that are loading. */
export function Skeleton({ heights }: { heights: number[] }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={style}>
      <View className="gap-3">
        {heights.map((height, index) => (
          <View
            key={index}
            className="gap-3 overflow-hidden rounded-2xl bg-surface p-4"
            style={{ height }}
          >
            <View className="h-3 w-1/3 rounded-full bg-border" />
            <View className="h-4 w-3/5 rounded-full bg-border" />
            <View className="flex-1 rounded-xl bg-inset" />
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
