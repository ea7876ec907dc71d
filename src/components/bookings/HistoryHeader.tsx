import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { PLATFORM_LABELS } from '@/domain/bookings/labels';
import { summarizeBookings } from '@/domain/bookings/summary';
import { formatDateRange } from '@/domain/dates/formatDate';
import { formatTaxYear } from '@/domain/dates/taxYear';
import { toOptions } from '@/domain/forms/fields';
import { formatMoney } from '@/domain/money/formatMoney';
import { formatCount, joinDetails } from '@/domain/text';
import type { BookingHistory } from '@/hooks/bookings/useBookings';
import type { Property } from '@/lib/api/types';

const PLATFORM_OPTIONS = [
  { value: undefined, label: 'All platforms' },
  ...toOptions(PLATFORM_LABELS),
];

export function HistoryHeader({
  history,
  property: { name, currency },
}: {
  history: BookingHistory;
  property: Property;
}) {
  const { navigate } = useNavigation();
  const summary = summarizeBookings(history.bookings, history.range);
  return (
    <View className="pb-3">
      <Section
        title="History"
        action={{
          label: 'Import payouts',
          onPress: () => navigate('Imports', { topic: 'payouts' }),
        }}
      >
        <ChipRow>
          <FilterChip
            label="Tax year"
            options={history.taxYears.map((year) => ({
              value: year,
              label: formatTaxYear(year, history.taxYearStart),
            }))}
            value={history.taxYear}
            onChange={(taxYear) => history.updateSelection({ taxYear })}
          />
          <FilterChip
            label="Platform"
            options={PLATFORM_OPTIONS}
            value={history.platform}
            onChange={(platform) => history.updateSelection({ platform })}
          />
        </ChipRow>
        {summary.platforms.length > 0 && (
          <ListCard>
            {summary.platforms.map(({ platform, nightCount, amountCents }) => (
              <ValueRow
                key={platform}
                label={joinDetails(PLATFORM_LABELS[platform], formatCount(nightCount, 'night'))}
                value={formatMoney(amountCents, currency)}
              />
            ))}
            <ValueRow
              isTotal
              label={joinDetails('Total', formatCount(summary.nightCount, 'night'))}
              value={formatMoney(summary.amountCents, currency)}
            />
          </ListCard>
        )}
        <Text variant="captionMedium" color="muted">
          {joinDetails(name, formatDateRange(history.range))}
        </Text>
        {history.bookings.length === 0 && (
          <Notice message="No bookings here. Try another year or platform, or tap a date to add one." />
        )}
      </Section>
    </View>
  );
}
