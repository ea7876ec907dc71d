import Svg, { Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS as COLORS } from '@/constants/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={COLORS.darkTeal} />
      <Path
        d="M14 29l18-15 18 15"
        fill="none"
        stroke={COLORS.orange}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M17 34q7-2 13.5 2v15q-6.5-4-13.5-2zM47 34q-7-2-13.5 2v15q6.5-4 13.5-2z"
        fill={COLORS.white}
      />
    </Svg>
  );
}
