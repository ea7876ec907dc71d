import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES, type ColorScheme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  const theme = useMemo(() => ({ scheme, palette: PALETTES[scheme] }), [scheme]);
  const variables = useMemo(() => vars(PALETTES[scheme]), [scheme]);

  return (
    <ThemeContext value={theme}>
      <View style={variables} className="flex-1">
        {children}
      </View>
    </ThemeContext>
  );
}
