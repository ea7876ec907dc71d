import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LegendLabel } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';

interface ChartCardProps {
  title: string;
  legend?: readonly ComponentProps<typeof LegendLabel>[];
  children: ReactNode;
}

export function ChartCard({ title, legend = [], children }: ChartCardProps) {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="bodyMedium" role="heading">
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {legend.map((entry) => (
            <LegendLabel key={entry.label} {...entry} />
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}
