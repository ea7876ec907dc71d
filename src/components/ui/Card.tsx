import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = '', onPress }: CardProps & { onPress?: () => void }) {
  const cardClass = `gap-3 rounded-2xl bg-surface p-4 ${className}`;
  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${cardClass} active:opacity-70`}>
      {children}
    </Pressable>
  );
}

/** Holds a screen's leading figure. Its text uses the on-summary and summary-* colours. */
export function SummaryCard({ children, className = '' }: CardProps) {
  return <View className={`rounded-[20px] bg-summary p-5 ${className}`}>{children}</View>;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of a few rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-2xl bg-surface px-4 py-0.5">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list; consecutive slices look like one ListCard. */
export function ListCardSlice({ isFirst, isLast, children }: ListCardSliceProps) {
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
