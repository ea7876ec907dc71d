import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SheetFrame } from '@/components/ui/Sheet';
import type { Editor } from '@/hooks/forms/useEditorForm';
import { DiscardPrompt } from './DiscardPrompt';
import { FormScroll } from './FormScroll';

interface FormProps {
  title: string;
  submitLabel: string;
  editor: Editor;
  children: ReactNode;
}

function SubmitButton({ editor, submitLabel }: Pick<FormProps, 'editor' | 'submitLabel'>) {
  return <Button label={submitLabel} isLoading={editor.isSubmitting} onPress={editor.submitForm} />;
}

/** A long form. Register its route in RootNavigator's full-screen form group. */
export function FormScreen({ title, submitLabel, editor, children }: FormProps) {
  return (
    <Screen title={title} isModal>
      <FormScroll>{children}</FormScroll>
      <ScreenFooter>
        <SubmitButton editor={editor} submitLabel={submitLabel} />
      </ScreenFooter>
      <DiscardPrompt hasUnsavedEdits={editor.hasUnsavedEdits} />
    </Screen>
  );
}

/** A short form. Register its route in RootNavigator's sheet group. */
export function FormSheet({
  title,
  submitLabel,
  editor,
  onDelete,
  children,
}: FormProps & { onDelete?: () => void }) {
  const { goBack } = useNavigation();
  return (
    <SheetFrame
      title={title}
      onClose={goBack}
      action={
        onDelete && <IconButton icon={Trash2} variant="neutral" label="Delete" onPress={onDelete} />
      }
    >
      <FormScroll>{children}</FormScroll>
      <View className="px-4">
        <SubmitButton editor={editor} submitLabel={submitLabel} />
      </View>
      <DiscardPrompt hasUnsavedEdits={editor.hasUnsavedEdits} />
    </SheetFrame>
  );
}
