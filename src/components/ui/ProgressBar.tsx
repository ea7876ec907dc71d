import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 100. */
  pct: number;
  /** Draws the remainder in the colour of debt. */
  isSplit?: boolean;
}

export function ProgressBar({ label, pct, isSplit }: ProgressBarProps) {
  const filledPct = Math.min(100, Math.max(0, pct));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPct)}
      className="h-2 flex-row gap-[3px]"
    >
      {filledPct > 0 && <View className="rounded-full bg-chart" style={{ flex: filledPct }} />}
      {filledPct < 100 && (
        <View
          className={`rounded-full ${isSplit ? 'bg-accent' : 'bg-border'}`}
          style={{ flex: 100 - filledPct }}
        />
      )}
    </View>
  );
}
