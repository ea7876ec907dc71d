import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS } from '@/constants/logo';
import { ARTWORK_COLORS as COLORS } from '@/constants/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={COLORS.darkTeal} />
      <Path
        d={LOGO_PATHS.roof}
        fill="none"
        stroke={COLORS.orange}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LOGO_PATHS.book} fill={COLORS.white} />
    </Svg>
  );
}
