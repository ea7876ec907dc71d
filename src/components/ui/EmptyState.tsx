import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
}

/** The card for an empty list, a search with no results, or an error. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  illustration,
  children,
}: EmptyStateProps) {
  return (
    <Card>
      {illustration}
      <View className="items-center gap-2 px-2 py-3">
        {icon && (
          <View
            className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${TONES[tone].className}`}
          >
            <Icon icon={icon} color={TONES[tone].color} size={28} />
          </View>
        )}
        <Text variant={illustration ? 'title' : 'heading'} role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
