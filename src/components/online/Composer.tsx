import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardPrompt } from '@/components/forms/DiscardPrompt';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { defineTextField } from '@/domain/forms/fields';
import { useHasWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';

export const COMPOSER_PADDING = 12;

interface ComposerProps {
  label: string;
  subscribeLabel: string;
  maxLength: number;
  isSendDisabled: boolean;
  /** True if the screen holds unsent text outside the composer. */
  hasUnsentText?: boolean;
  /** The text is cleared only if this gives true. */
  onSend: (text: string) => boolean | Promise<boolean>;
  /** Shown above the field. */
  children?: ReactNode;
}

/** The message field at the bottom of an OnlineScreen. */
export function Composer({
  label,
  subscribeLabel,
  maxLength,
  isSendDisabled,
  hasUnsentText = false,
  onSend,
  children,
}: ComposerProps) {
  const { navigate } = useNavigation();
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasWriteAccess = useHasWriteAccess();
  const [text, setText] = useState('');
  const { data: message, error } = defineTextField(maxLength).safeParse(text);

  async function sendMessage(): Promise<void> {
    if (message && (await onSend(message)))
      setText((currentText) => (currentText === text ? '' : currentText));
  }

  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, COMPOSER_PADDING) }}
    >
      {children}
      {hasWriteAccess ? (
        <FieldFrame errorMessage={error?.issues[0].message}>
          <View className="flex-row items-center gap-2">
            <TextInput
              aria-label={label}
              placeholder={label}
              placeholderTextColor={palette.muted}
              cursorColor={palette.primary}
              value={text}
              onChangeText={setText}
              multiline
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="max-h-32 min-h-11 min-w-0 flex-1 rounded-2xl bg-inset px-3.5 py-3 font-regular text-[16px] text-foreground outline-none"
            />
            <IconButton
              icon={ArrowUp}
              variant="primary"
              label="Send"
              isDisabled={!message || isSendDisabled || !isOnline}
              onPress={sendMessage}
            />
          </View>
        </FieldFrame>
      ) : (
        <Button icon={Lock} label={subscribeLabel} onPress={() => navigate('Paywall')} />
      )}
      <DiscardPrompt hasUnsavedEdits={hasUnsentText || text.trim() !== ''} />
    </View>
  );
}
