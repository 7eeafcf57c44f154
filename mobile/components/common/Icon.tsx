import { View } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';
import { Glyph, type GlyphProps } from './Glyph';

/** Write each one whole: the browser build keeps only the icons whose names it finds in the source. */
export type IconName = GlyphProps['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'ink' }: Props) {
  return <Glyph name={name} size={size} color={colors[tone]} />;
}

/** The large round icon that heads a dialog or an empty state. */
export function Emblem({ name, danger = false }: { name: IconName; danger?: boolean }) {
  return (
    <View
      className={`h-16 w-16 items-center justify-center rounded-full ${danger ? 'bg-danger-tint' : 'bg-tint'}`}
    >
      <Icon name={name} size={30} tone={danger ? 'danger' : 'secondary'} />
    </View>
  );
}
