import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  label: string;
  /** The applied query. It is the initial text, and a change to '' clears the text. */
  query: string;
  /** Must keep its identity between renders, as a state setter does. */
  onSearch: (query: string) => void;
  /** Given for a field that a search button opens; such a field takes the focus. */
  onClose?: () => void;
}

/** Holds the typed text itself, so a keystroke does not re-render the list. */
export function SearchField({ label, query, onSearch, onClose }: SearchFieldProps) {
  const { palette } = useTheme();
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query === '') setText('');
  }

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-surface pl-3.5 pr-1">
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={text}
        onChangeText={setText}
        autoFocus={onClose !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-foreground outline-none"
      />
      {(onClose || text !== '') && (
        <IconButton
          icon={X}
          variant="plain"
          label="Clear search"
          onPress={onClose ?? (() => setText(''))}
        />
      )}
    </View>
  );
}
