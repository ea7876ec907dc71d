import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useRecord } from '@/hooks/records/useRecords';
import { useServices } from '@/hooks/useServices';

/** Opens the owner form over another form, and reports the owner once it is saved. */
export function NewOwnerButton({ onCreated }: { onCreated: (ownerId: string) => void }) {
  const { navigate } = useNavigation();
  const { generateId } = useServices();
  const [reservedId, setReservedId] = useState<string>();
  const createdId = useRecord('owners', reservedId)?.id;
  const reportCreation = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdId) reportCreation(createdId);
  }, [createdId]);

  function openOwnerForm(): void {
    const id = generateId();
    setReservedId(id);
    navigate('OwnerForm', { draft: { id } });
  }

  return (
    <Button
      variant="text"
      isCompact
      icon={Plus}
      label="New owner"
      onPress={openOwnerForm}
      className="-my-2 -ml-3 self-start"
    />
  );
}
