import Plus from 'lucide-react-native/icons/plus';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { DealsEditor } from '@/hooks/calculators/useDeals';

export function DealSwitch({ editor }: { editor: DealsEditor }) {
  const { names, selectedIndex, invalidName, selectDeal, addDeal } = editor;
  return (
    <>
      <ChipRow>
        <ChoiceChips
          options={names.map((name) => ({ value: name, label: name }))}
          value={names[selectedIndex]}
          onChange={selectDeal}
        />
        {addDeal && (
          <Chip role="button" variant="surface" icon={Plus} label="Add a deal" onPress={addDeal} />
        )}
      </ChipRow>
      {invalidName !== undefined && invalidName !== names[selectedIndex] && (
        <Notice
          tone="negative"
          message={`${invalidName} has a figure to correct.`}
          action={{ label: 'Show', onPress: () => selectDeal(invalidName) }}
        />
      )}
    </>
  );
}
