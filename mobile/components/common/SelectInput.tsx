import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { colors, fonts, sizes } from '@/theme/tokens';
import { fieldBox } from './FieldFrame';

export interface SelectInputProps {
  label: string;
  labels: string[];
  index: number;
  onPick: (index: number) => void;
  invalid: boolean;
}

/** Android and browsers open a list of their own from the closed picker. */
export function SelectInput({ label, labels, index, onPick, invalid }: SelectInputProps) {
  return (
    <View className={`justify-center overflow-hidden px-3 ${fieldBox(invalid)}`}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={index}
        onValueChange={(_, picked) => onPick(picked)}
        dropdownIconColor={colors.secondary}
        style={{
          minHeight: sizes.field - 2,
          backgroundColor: colors.field,
          color: colors.ink,
          fontFamily: fonts.regular,
          fontSize: 16,
        }}
      >
        {labels.map((text, place) => (
          <Picker.Item key={place} label={text} value={place} />
        ))}
      </Picker>
    </View>
  );
}
