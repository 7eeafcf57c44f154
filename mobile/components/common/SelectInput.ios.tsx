import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, fonts } from '@/theme/tokens';
import { Button } from './Button';
import { FieldButton } from './FieldFrame';
import type { SelectInputProps } from './SelectInput';
import { Sheet } from './Sheet';

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
export function SelectInput({ label, labels, index, onPick, invalid }: SelectInputProps) {
  const { t } = useTranslation();
  const [turnedTo, setTurnedTo] = useState<number | null>(null);

  function finish(picked: number) {
    setTurnedTo(null);
    if (picked !== index) onPick(picked);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={labels[index]}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setTurnedTo(index)}
      />
      {turnedTo !== null && (
        <Sheet title={label} onClose={() => setTurnedTo(null)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={turnedTo}
            onValueChange={(_, picked) => setTurnedTo(picked)}
            itemStyle={{ color: colors.ink, fontFamily: fonts.regular }}
          >
            {labels.map((text, place) => (
              <Picker.Item key={place} label={text} value={place} />
            ))}
          </Picker>
          <Button label={t('common.done')} onPress={() => finish(turnedTo)} />
        </Sheet>
      )}
    </>
  );
}
