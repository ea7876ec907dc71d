import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureTable, type FigureRow } from '@/components/ui/FigureTable';
import { Section } from '@/components/ui/Section';
import type { ScheduleYear } from '@/domain/calculators/bondSchedule';
import { groupDigits } from '@/domain/text';
import { useDisclosure } from '@/hooks/useDisclosure';

const COLLAPSED_YEAR_COUNT = 5;
const HEADINGS = ['Interest', 'Capital', 'Balance'];

function toRow({
  year,
  interestCents,
  principalCents,
  closingBalanceCents,
}: ScheduleYear): FigureRow {
  return {
    label: String(year),
    cells: [interestCents, principalCents, closingBalanceCents].map((cents) => ({
      text: groupDigits(Math.round(cents / 100)),
    })),
  };
}

export function ScheduleTable({ years }: { years: ScheduleYear[] }) {
  const { isOpen, open } = useDisclosure();
  const visibleYears = isOpen ? years : years.slice(0, COLLAPSED_YEAR_COUNT);

  return (
    <Section title="Year by year">
      <Card>
        <FigureTable labelHeading="Year" headings={HEADINGS} rows={visibleYears.map(toRow)} />
        {visibleYears.length < years.length && (
          <Button
            variant="text"
            isCompact
            icon={ChevronDown}
            label={`Show all ${years.length} years`}
            onPress={open}
          />
        )}
      </Card>
    </Section>
  );
}
