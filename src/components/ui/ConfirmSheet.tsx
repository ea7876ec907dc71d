import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  /** Pressing an action also closes the sheet. */
  actions: ButtonProps[];
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
}: ConfirmSheetProps) {
  function runAction({ onPress }: ButtonProps): void {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted" className="pb-2">
        {message}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
      <Button variant="text" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
