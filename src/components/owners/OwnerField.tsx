import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldButton } from '@/components/forms/FieldButton';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { SelectField } from '@/components/forms/SelectField';
import { Button } from '@/components/ui/Button';
import { toRecordOptions } from '@/domain/forms/fields';
import { useChoiceField, type FieldProps } from '@/hooks/forms/useChoiceField';
import { useAssignableOwners } from '@/hooks/owners/useOwners';
import { useRecord } from '@/hooks/records/useRecords';
import { useServices } from '@/hooks/useServices';

/** The returned function opens the owner form. onCreated is called once that owner is saved. */
function useOpenOwnerForm(onCreated: (ownerId: string) => void): () => void {
  const { navigate } = useNavigation();
  const { generateId } = useServices();
  const [reservedId, setReservedId] = useState<string>();
  const createdId = useRecord('owners', reservedId)?.id;
  const reportCreation = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId) reportCreation(createdId);
  }, [createdId]);

  return () => {
    const id = generateId();
    setReservedId(id);
    navigate('OwnerForm', { draft: { id } });
  };
}

function FirstOwnerField<Values extends FieldValues, Output>({
  onPress,
  ...props
}: FieldProps<Values, Output> & { onPress: () => void }) {
  const { frameRef, errorMessage } = useChoiceField(props);
  return (
    <FieldFrame
      ref={frameRef}
      label={props.label}
      hint="You, a company or a trust. Each has its own books."
      errorMessage={errorMessage}
    >
      <FieldButton label="New owner" icon={Plus} errorMessage={errorMessage} onPress={onPress} />
    </FieldFrame>
  );
}

interface OwnerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Offered even if it is archived. */
  initialOwnerId: string;
  onCreated: (ownerId: string) => void;
}

/** Chooses an owner, or creates one without leaving the form. */
export function OwnerField<Values extends FieldValues, Output>({
  initialOwnerId,
  onCreated,
  ...props
}: OwnerFieldProps<Values, Output>) {
  const owners = useAssignableOwners(initialOwnerId);
  const openOwnerForm = useOpenOwnerForm(onCreated);

  if (owners.length === 0) return <FirstOwnerField {...props} onPress={openOwnerForm} />;
  return (
    <>
      <SelectField {...props} placeholder="Choose an owner" options={toRecordOptions(owners)} />
      <Button
        variant="text"
        isCompact
        icon={Plus}
        label="New owner"
        onPress={openOwnerForm}
        className="-my-2 -ml-3 self-start"
      />
    </>
  );
}
