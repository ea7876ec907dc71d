import type { ColorScheme, Palette } from '@/constants/theme';
import { createRequiredContext } from './createRequiredContext';

interface Theme {
  scheme: ColorScheme;
  palette: Palette;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('Theme');
