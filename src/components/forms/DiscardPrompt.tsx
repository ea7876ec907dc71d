import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the close button, a swipe or Android's Back discards edits. */
export function DiscardPrompt({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      actions={[
        {
          label: 'Discard changes',
          variant: 'destructive',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}
