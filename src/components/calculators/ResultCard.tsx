import { View } from 'react-native';
import { SummaryCard } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text, type TextVariant } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';

export interface ResultFigure {
  label: string;
  /** undefined, while an input is invalid, shows a dash. */
  value: string | undefined;
  color?: ColorToken;
}

export function getResultColor(value = 0): ColorToken {
  return value < 0 ? 'summary-negative' : 'on-summary';
}

function LabelledFigure({
  label,
  value = '—',
  color = 'on-summary',
  variant,
}: ResultFigure & { variant?: TextVariant }) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-w-[47%] max-[359px]:min-w-[40%] gap-0.5"
    >
      <Text variant="caption" color="summary-muted">
        {label}
      </Text>
      <Figure variant={variant} color={color}>
        {value}
      </Figure>
    </View>
  );
}

/** A calculator's answer, with two supporting figures. */
export function ResultCard({ details, ...answer }: ResultFigure & { details: ResultFigure[] }) {
  return (
    <SummaryCard className="gap-3">
      <LabelledFigure variant="display" {...answer} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 border-t border-summary-inset pt-3">
        {details.map((detail) => (
          <LabelledFigure key={detail.label} {...detail} />
        ))}
      </View>
    </SummaryCard>
  );
}
