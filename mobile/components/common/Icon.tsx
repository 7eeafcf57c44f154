import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { colors, type ColorName } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, tone = 'ink' }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[tone]} aria-hidden />;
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
