import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS as COLORS } from '@/constants/theme';
import type { Property } from '@/lib/api/types';
import { FlatDrawing, GarageDrawing, HouseDrawing, LandDrawing, ShopDrawing } from './buildings';

const SCENES = {
  house: { Drawing: HouseDrawing, sky: COLORS.warmSky },
  flat: { Drawing: FlatDrawing, sky: COLORS.coolSky },
  commercial: { Drawing: ShopDrawing, sky: COLORS.coolSky },
  land: { Drawing: LandDrawing, sky: COLORS.warmSky },
  other: { Drawing: GarageDrawing, sky: COLORS.coolSky },
};

interface PropertyArtworkProps {
  type: Property['type'];
  /** Sets the size and the corner radius. */
  className: string;
}

export const PropertyArtwork = memo(function PropertyArtwork({
  type,
  className,
}: PropertyArtworkProps) {
  const { Drawing, sky } = SCENES[type];
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 380 170" preserveAspectRatio="xMidYMax slice">
        <Rect width={380} height={170} fill={sky} />
        <Circle cx={305} cy={62} r={18} fill={COLORS.sun} />
        <Path d="M0 128q60-48 130-14t130-4 120 2v58H0z" fill={COLORS.hill} />
        <Drawing />
        <Path d="M92 150v-26M288 150v-20" stroke={COLORS.darkTeal} strokeWidth={4} />
        <Circle cx={92} cy={114} r={19} fill={COLORS.teal} />
        <Circle cx={288} cy={122} r={14} fill={COLORS.midTeal} />
        <Rect y={150} width={380} height={20} fill={COLORS.lightTeal} />
      </Svg>
    </View>
  );
});
