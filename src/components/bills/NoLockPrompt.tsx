import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Unlock } from '@/hooks/bills/useUnlock';

export function NoLockPrompt({ unlock }: { unlock: Unlock }) {
  if (!unlock.noLockPrompt.isOpen) return null;
  return (
    <ConfirmSheet
      title="This phone has no screen lock"
      message="Deedbook uses your passcode, face or fingerprint to protect banking details. Until you set one up in your phone’s settings, anyone holding the phone can see them."
      actions={[{ label: 'Continue anyway', onPress: unlock.confirmUnlock }]}
      onClose={unlock.noLockPrompt.close}
    />
  );
}
