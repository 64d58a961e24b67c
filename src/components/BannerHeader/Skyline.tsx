import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { isRtl } from '@/i18n';
import { brand, skylineColors } from '@/theme';

const WIDTH = 390;
const HEIGHT = 130;
const GROUND_Y = 116;
const WINDOW = { width: 9, pitchX: 18, pitchY: 23 };
const WINDOW_COLORS = { '.': skylineColors.darkWindow, y: brand.yellow, b: skylineColors.paleWindow };

/** Each floor is one letter of WINDOW_COLORS per window. */
const BUILDINGS = [
  { x: -6, floors: ['b.b'], isNear: false },
  { x: 62, floors: ['.y.b'], isNear: true },
  { x: 146, floors: ['y.y', '...'], isNear: false },
  { x: 214, floors: ['.y.', 'y..', '..y'], isNear: true },
  { x: 282, floors: ['y.b.', '.y..'], isNear: false },
];
const PALMS = [
  { x: 206, scale: 0.8 },
  { x: 366, scale: 1.15 },
];
const PALM_PATH =
  'M-3 0Q3-34-1-62Q-14-66-27-48Q-22-68-4-68Q-18-76-31-70Q-18-83-1-72Q-6-86-16-90Q0-90 3-73Q9-89 24-87Q12-83 7-71Q22-78 33-64Q20-70 7-66Q22-64 26-45Q16-61 4-62Q9-32 4 0Z';

function Building({ x, floors, isNear }: (typeof BUILDINGS)[number]) {
  const width = floors[0]!.length * WINDOW.pitchX + WINDOW.width;
  const top = GROUND_Y - floors.length * WINDOW.pitchY - 8;
  const fill = isNear ? skylineColors.nearBuilding : skylineColors.farBuilding;

  return (
    <G transform={`translate(${x} ${top})`}>
      <Rect x={8} y={-9} width={16} height={9} fill={fill} />
      <Rect x={-2} y={-3} width={width + 4} height={4} rx={1} fill={fill} />
      <Rect width={width} height={HEIGHT - top} fill={fill} />
      {floors.flatMap((floor, floorIndex) =>
        [...floor].map((letter, windowIndex) => (
          <Path
            key={`${floorIndex}-${windowIndex}`}
            d={`M${WINDOW.width + windowIndex * WINDOW.pitchX} ${23 + floorIndex * WINDOW.pitchY}v-9a4.5 4.5 0 0 1 9 0v9z`}
            fill={WINDOW_COLORS[letter as keyof typeof WINDOW_COLORS]}
          />
        )),
      )}
    </G>
  );
}

/** Rises towards the end of the line, which leaves room for text at its start. */
export function Skyline() {
  return (
    <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={[styles.skyline, isRtl() && styles.mirrored]}>
      <Circle cx={302} cy={62} r={44} fill={brand.yellow} />
      {BUILDINGS.map((building) => (
        <Building key={building.x} {...building} />
      ))}
      {PALMS.map(({ x, scale }) => (
        <Path
          key={x}
          d={PALM_PATH}
          transform={`translate(${x} ${GROUND_Y + 2}) scale(${scale})`}
          fill={skylineColors.ground}
        />
      ))}
      <Path d={`M0 ${GROUND_Y}Q100 110 200 ${GROUND_Y}T${WIDTH} 113V${HEIGHT}H0Z`} fill={skylineColors.ground} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', bottom: -1, width: '100%', aspectRatio: WIDTH / HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
});
