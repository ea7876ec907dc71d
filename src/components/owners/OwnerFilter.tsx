import { FilterChip } from '@/components/ui/FilterChip';
import { toRecordOptions } from '@/domain/forms/fields';
import { useOwners } from '@/hooks/owners/useOwners';

interface OwnerFilterProps {
  value: string | undefined;
  onChange: (ownerId: string | undefined) => void;
  emptyLabel?: string;
}

export function OwnerFilter(props: OwnerFilterProps) {
  const options = [{ value: undefined, label: 'All owners' }, ...toRecordOptions(useOwners())];
  return <FilterChip label="Owner" options={options} {...props} />;
}
