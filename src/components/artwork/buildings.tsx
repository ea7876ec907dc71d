// Each drawing stands on y=150 in PropertyArtwork's 380 by 170 scene.
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS as COLORS } from '@/constants/theme';

interface WindowGridProps {
  columns: number[];
  rows: number[];
  fill: string;
  litIndexes: number[];
}

function WindowGrid({ columns, rows, fill, litIndexes }: WindowGridProps) {
  return rows
    .flatMap((y) => columns.map((x) => ({ x, y })))
    .map(({ x, y }, index) => (
      <Rect
        key={index}
        x={x}
        y={y}
        width={12}
        height={12}
        rx={2}
        fill={litIndexes.includes(index) ? COLORS.orange : fill}
      />
    ));
}

export function HouseDrawing() {
  return (
    <G>
      <Rect x={218} y={52} width={13} height={30} fill={COLORS.teal} />
      <Path d="M134 94l56-42 56 42v56H134z" fill={COLORS.white} />
      <Path
        d="M124 98l66-50 66 50"
        fill="none"
        stroke={COLORS.darkTeal}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={180} y={112} width={20} height={38} rx={3} fill={COLORS.orange} />
      <Rect x={147} y={110} width={20} height={20} rx={3} fill={COLORS.lightTeal} />
      <Rect x={213} y={110} width={20} height={20} rx={3} fill={COLORS.lightTeal} />
      <Circle cx={190} cy={86} r={7} fill={COLORS.lightTeal} />
    </G>
  );
}

export function FlatDrawing() {
  return (
    <G>
      <Rect x={202} y={66} width={52} height={84} rx={3} fill={COLORS.teal} />
      <WindowGrid
        columns={[216, 236]}
        rows={[78, 99, 120]}
        fill={COLORS.paleTeal}
        litIndexes={[1]}
      />
      <Rect x={130} y={34} width={76} height={116} rx={3} fill={COLORS.white} />
      <Rect x={126} y={29} width={84} height={8} rx={3} fill={COLORS.darkTeal} />
      <WindowGrid
        columns={[142, 162, 182]}
        rows={[47, 68, 89, 110]}
        fill={COLORS.lightTeal}
        litIndexes={[1, 6, 11]}
      />
      <Rect x={160} y={131} width={16} height={19} rx={2} fill={COLORS.darkTeal} />
    </G>
  );
}

export function ShopDrawing() {
  return (
    <G>
      <Rect x={130} y={54} width={120} height={96} rx={3} fill={COLORS.white} />
      <Rect x={126} y={48} width={128} height={9} rx={3} fill={COLORS.darkTeal} />
      <Rect x={164} y={66} width={52} height={8} rx={4} fill={COLORS.lightTeal} />
      {Array.from({ length: 8 }, (_, index) => (
        <Path
          key={index}
          d={`M${126 + index * 16} 83h16v13a8 8 0 0 1 -16 0z`}
          fill={index % 2 === 0 ? COLORS.orange : COLORS.paleOrange}
        />
      ))}
      <Rect x={141} y={112} width={62} height={27} rx={3} fill={COLORS.lightTeal} />
      <Rect x={215} y={112} width={23} height={38} rx={2} fill={COLORS.darkTeal} />
    </G>
  );
}

export function LandDrawing() {
  return (
    <G>
      <Path
        d="M126 128h128M126 140h128M134 150v-30M156 150v-30M224 150v-30M246 150v-30"
        stroke={COLORS.white}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Rect x={186} y={62} width={8} height={88} rx={3} fill={COLORS.darkTeal} />
      <Rect x={158} y={70} width={64} height={38} rx={5} fill={COLORS.orange} />
      <Path d="M170 83h40M178 95h24" stroke={COLORS.white} strokeWidth={5} strokeLinecap="round" />
    </G>
  );
}

export function GarageDrawing() {
  return (
    <G>
      <Path d="M134 88l56-20 56 20v62H134z" fill={COLORS.white} />
      <Path
        d="M127 90l63-23 63 23"
        fill="none"
        stroke={COLORS.darkTeal}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={152} y={104} width={76} height={46} rx={3} fill={COLORS.teal} />
      <Path d="M152 116h76M152 127h76M152 138h76" stroke={COLORS.paleTeal} strokeWidth={2} />
      <Circle cx={190} cy={89} r={5} fill={COLORS.orange} />
    </G>
  );
}
