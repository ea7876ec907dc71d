import { FilterChip } from '@/components/ui/FilterChip';
import { toRecordOptions } from '@/domain/forms/fields';
import { useOwners } from '@/hooks/owners/useOwners';
import { useSwitchToOwnerCurrency } from '@/hooks/owners/useSwitchToOwnerCurrency';

interface OwnerFilterProps {
  value: string | undefined;
  onChange: (ownerId: string | undefined) => void;
  emptyLabel?: string;
}

export function OwnerFilter({ onChange, ...props }: OwnerFilterProps) {
  const options = [{ value: undefined, label: 'All owners' }, ...toRecordOptions(useOwners())];
  const switchToOwnerCurrency = useSwitchToOwnerCurrency();

  function selectOwner(ownerId: string | undefined): void {
    switchToOwnerCurrency(ownerId);
    onChange(ownerId);
  }

  return <FilterChip label="Owner" options={options} onChange={selectOwner} {...props} />;
}
