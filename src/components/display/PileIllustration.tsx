import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
} from 'react-native-svg';
import { illustrationColors as colors } from '../../theme/palettes';

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 172;
const PILE_OUTLINE = 'M14 156C48 146 68 75 120 75S192 146 226 156Z';
const LAYERS = [
  { path: 'M0 98Q50 82 95 89T160 87 240 92V160H0Z', fill: colors.freshGreens },
  { path: 'M0 116Q50 104 90 111T155 108 240 116V160H0Z', fill: colors.browns },
  { path: 'M0 132Q45 120 90 128T160 124 240 132V160H0Z', fill: colors.greens },
  { path: 'M0 148Q40 138 80 145T150 141 240 150V160H0Z', fill: colors.humus },
];
const CRUMB_CENTERS = [
  [117, 84],
  [94, 115],
  [142, 113],
  [74, 147],
  [117, 149],
  [164, 146],
];

/** The app's emblem: a layered pile with a sprout. */
export function PileIllustration({ width }: { width: number }): ReactElement {
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={PILE_OUTLINE} />
          </ClipPath>
        </Defs>
        <Circle cx={120} cy={86} r={85} fill={colors.halo} />
        <G clipPath={`url(#${clipId})`}>
          <Path d="M0 70H240V110H0Z" fill={colors.topsoil} />
          {LAYERS.map(({ path, fill }) => (
            <Path key={fill} d={path} fill={fill} />
          ))}
        </G>
        {CRUMB_CENTERS.map(([cx, cy]) => (
          <Ellipse
            key={`${cx},${cy}`}
            cx={cx}
            cy={cy}
            rx={3.6}
            ry={1.9}
            fill={colors.crumb}
          />
        ))}
        <G fill="none" strokeLinecap="round">
          <Path d="M5 157H235" stroke={colors.humus} strokeWidth={3.6} />
          <Path d="M120 76V48" stroke={colors.sprout} strokeWidth={4} />
          <Path
            d="M72 61c-11 11 8 16-2 28M169 65c-11 11 8 16-2 28"
            stroke={colors.steam}
            strokeWidth={2.6}
          />
        </G>
        <Path
          d="M119 57C102 58 93 49 93 35c17-1 26 7 26 22Z"
          fill={colors.freshGreens}
        />
        <Path
          d="M120 50c0-18 11-28 31-26 0 18-11 27-31 26Z"
          fill={colors.sprout}
        />
      </Svg>
    </View>
  );
}
