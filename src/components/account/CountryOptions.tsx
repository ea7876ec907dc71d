import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { COUNTRIES } from '@/constants/countries';
import { formatTaxYearStart } from '@/domain/dates/taxYear';
import type { CountryCode } from '@/lib/api/types';

interface CountryOptionsProps {
  value: CountryCode | null;
  onChange: (country: CountryCode) => void;
}

export function CountryOptions({ value, onChange }: CountryOptionsProps) {
  return (
    <ListCard>
      {Object.values(COUNTRIES).map(({ code, name, currency, taxYearStart }) => (
        <OptionRow
          key={code}
          label={name}
          detail={`${currency} · tax year from ${formatTaxYearStart(taxYearStart)}`}
          leading={
            <View
              aria-hidden
              className="h-10 w-10 items-center justify-center rounded-xl bg-primary-soft"
            >
              <Text variant="captionStrong" color="primary" allowFontScaling={false}>
                {code}
              </Text>
            </View>
          }
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </ListCard>
  );
}
