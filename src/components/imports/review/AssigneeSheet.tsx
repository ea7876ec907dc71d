import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { isCurrencyCompatible } from '@/domain/imports/items';
import type { ItemChange } from '@/domain/imports/review';
import type { ImportItem } from '@/domain/imports/types';
import type { Assignees } from '@/hooks/imports/useImportReview';

interface AssigneeSheetProps {
  items: readonly ImportItem[];
  assignees: Assignees;
  onChange: (change: ItemChange) => void;
  onClose: () => void;
}

/** A stay takes a property, a property takes an owner, and a transaction takes either. */
export function AssigneeSheet({ items, assignees, onChange, onClose }: AssigneeSheetProps) {
  const [{ type, currency }] = items;
  const isOwnerChoice = type === 'property';
  const properties = assignees.properties.filter(
    (property) => !isOwnerChoice && items.some((item) => isCurrencyCompatible(item, property)),
  );
  const owners = type === 'stay' ? [] : assignees.owners;
  const isAssigned = (id: string): boolean =>
    items.every(({ propertyId, ownerId }) => (propertyId ?? ownerId) === id);

  function selectAssignee(change: ItemChange): void {
    onClose();
    onChange(change);
  }

  return (
    <Sheet title={isOwnerChoice ? 'Owner' : 'Property'} onClose={onClose}>
      {!isOwnerChoice && properties.length === 0 && (
        <Notice
          tone="accent"
          message={`You have no property${currency ? ` in ${currency}` : ''} yet. Add one under Properties, then import this file again.`}
        />
      )}
      <View role="radiogroup">
        {properties.map((property) => (
          <OptionRow
            key={property.id}
            label={property.name}
            isSelected={isAssigned(property.id)}
            onPress={() => selectAssignee({ property })}
          />
        ))}
        {owners.map(({ id, name }) => (
          <OptionRow
            key={id}
            label={name}
            detail={isOwnerChoice ? undefined : 'Owner only, no property'}
            isSelected={isAssigned(id)}
            onPress={() => selectAssignee({ ownerId: id })}
          />
        ))}
      </View>
    </Sheet>
  );
}
