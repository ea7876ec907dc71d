import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  badge?: ReactNode;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, badge, action, children }: SectionProps) {
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="heading" role="heading" className="shrink py-2">
          {title}
        </Text>
        {badge}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="ml-auto min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <Text variant="captionStrong" color="primary">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}

/** Ends a ScreenList's header with the title of the rows that follow. */
export function ListHeading(props: Omit<SectionProps, 'children'>) {
  return (
    <View className="-mb-3">
      <Section {...props} />
    </View>
  );
}

/** A group of menu rows under a quiet label. */
export function MenuSection({ title, children }: Pick<SectionProps, 'title' | 'children'>) {
  return (
    <View className="gap-2.5 pb-2">
      <Text variant="captionMedium" color="muted" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
