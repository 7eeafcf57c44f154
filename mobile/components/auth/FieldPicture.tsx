import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, statusColors } from '@/theme/tokens';

const fills = {
  c: statusColors.completed,
  w: statusColors.in_progress,
  i: statusColors.interrupted,
  p: statusColors.pending,
};

// A morning's work, a letter to a paddy, from the top row down.
const rows = ['cccccccccccc', 'cccccciccccc', 'ccccccwppppp', 'pppppppppppp', 'pppppppppppp'];
const widths = [62, 48, 70, 54];

const paddies = rows.flatMap((letters, row) => {
  let x = -130 + (row % 2) * 14;
  return [...letters].map((letter, column) => {
    const width = widths[(row + column) % widths.length] ?? 0;
    x += width + 5;
    return { x: x - width, y: row * 61 - 46, width, fill: fills[letter as keyof typeof fills] };
  });
});

const rotors = [-13, 13].flatMap((cx) => [-13, 13].map((cy) => ({ cx, cy })));

/** Paddies from above, with a drone halfway through them. */
export function FieldPicture() {
  return (
    <View aria-hidden className="h-48 overflow-hidden rounded-3xl bg-tint">
      <Svg width="100%" height="100%" viewBox="100 10 360 192" preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-11 280 104)">
          {paddies.map(({ fill, ...box }, index) => (
            <Rect
              key={index}
              {...box}
              height={56}
              rx={4}
              fill={fill}
              fillOpacity={fill === fills.p ? 0.2 : 0.6}
            />
          ))}
          <G transform="translate(287 104)" stroke={colors.ink} strokeWidth={3} strokeLinecap="round">
            {rotors.map((rotor, index) => (
              <Circle key={index} {...rotor} r={9} fill={colors.page} strokeWidth={2} />
            ))}
            <Path d="M-13 -13L13 13M13 -13L-13 13" />
            <Circle r={5} fill={colors.ink} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
