import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import type { ColorToken } from '@/constants/theme';
import { STATUS_LABELS } from '@/domain/bookings/labels';
import type { GridDay, NightStatus } from '@/domain/bookings/monthGrid';
import { formatDate } from '@/domain/dates/formatDate';
import { useToday } from '@/hooks/useToday';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const NIGHT_STYLES: Record<NightStatus, { className: string; color: ColorToken }> = {
  confirmed: { className: 'bg-primary', color: 'on-primary' },
  pending_review: TONES.accent,
  blocked: TONES.neutral,
};

function DayCell({
  date,
  night,
  isToday,
  onPress,
}: GridDay & { isToday: boolean; onPress: () => void }) {
  const { className, color } = night
    ? NIGHT_STYLES[night.status]
    : ({ className: '', color: 'foreground' } as const);
  const cornerClass = `${night?.isFirst ? 'rounded-l-2xl' : ''} ${night?.isLast ? 'rounded-r-2xl' : ''}`;

  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date)}: ${night ? STATUS_LABELS[night.status] : 'Free'}`}
      onPress={onPress}
      className="h-11 flex-1 justify-center active:opacity-60"
    >
      <View className={`h-8 items-center justify-center ${className} ${cornerClass}`}>
        <Text
          variant={isToday ? 'captionStrong' : 'captionMedium'}
          color={color}
          maxFontSizeMultiplier={1.3}
          className={night?.status === 'blocked' ? 'line-through' : ''}
        >
          {Number(date.slice(8))}
        </Text>
        {isToday && <View className="absolute bottom-0.5 h-1 w-1 rounded-full bg-accent" />}
      </View>
    </Pressable>
  );
}

interface MonthCalendarProps {
  weeks: (GridDay | null)[][];
  onPressDay: (day: GridDay) => void;
}

export function MonthCalendar({ weeks, onPressDay }: MonthCalendarProps) {
  const today = useToday();
  return (
    <View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="label" color="muted" className="flex-1 text-center">
            {initial}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {days.map((day, index) =>
            day ? (
              <DayCell
                key={index}
                {...day}
                isToday={day.date === today}
                onPress={() => onPressDay(day)}
              />
            ) : (
              <View key={index} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
