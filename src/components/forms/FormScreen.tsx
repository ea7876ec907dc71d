import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Paywall } from '@/components/subscription/Paywall';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SheetFrame } from '@/components/ui/Sheet';
import type { Editor } from '@/hooks/forms/useEditorForm';
import { DiscardPrompt } from './DiscardPrompt';
import { FormScroll, SheetFormScroll } from './FormScroll';

interface FormProps {
  title: string;
  submitLabel: string;
  editor: Editor;
  onDelete?: () => void;
  /** Defaults to true for a form without onDelete. */
  isNew?: boolean;
  children: ReactNode;
}

/** Without write access, a new record's form shows the paywall and a stored record's is read-only. */
function FormGuard({ editor, onDelete, isNew = !onDelete, children }: FormProps) {
  return (
    <>
      {editor.isReadOnly && isNew ? <Paywall /> : children}
      <DiscardPrompt hasUnsavedEdits={editor.hasUnsavedEdits} />
    </>
  );
}

function SubmitButton({ editor, submitLabel }: FormProps) {
  const { navigate } = useNavigation();
  if (editor.isReadOnly)
    return <Button icon={Lock} label="Subscribe to edit" onPress={() => navigate('Paywall')} />;
  return <Button label={submitLabel} isLoading={editor.isSubmitting} onPress={editor.submitForm} />;
}

function DeleteButton({ editor, onDelete }: FormProps) {
  if (!onDelete || editor.isReadOnly) return null;
  return <IconButton icon={Trash2} variant="neutral" label="Delete" onPress={onDelete} />;
}

/** A long form. Register its route in RootNavigator's full-screen form group. */
export function FormScreen(props: FormProps) {
  return (
    <FormGuard {...props}>
      <Screen title={props.title} isModal actions={<DeleteButton {...props} />}>
        <FormScroll>{props.children}</FormScroll>
        <ScreenFooter>
          <SubmitButton {...props} />
        </ScreenFooter>
      </Screen>
    </FormGuard>
  );
}

/** A short form. Register its route in RootNavigator's sheet group. */
export function FormSheet(props: FormProps) {
  const { goBack } = useNavigation();
  return (
    <FormGuard {...props}>
      <SheetFrame title={props.title} onClose={goBack} action={<DeleteButton {...props} />}>
        <SheetFormScroll>{props.children}</SheetFormScroll>
        <View className="-mt-3 bg-surface px-4 pt-3">
          <SubmitButton {...props} />
        </View>
      </SheetFrame>
    </FormGuard>
  );
}
