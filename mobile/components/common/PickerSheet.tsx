import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { Icon } from './Icon';
import type { Option } from './Pill';
import { MenuRow } from './Rows';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SearchBox } from './TextField';
import { textFilter } from './text-filter';

const MOST_WITHOUT_SEARCH = 6;

interface Props<Value> {
  title: string;
  options: readonly (Option<Value> & { detail?: string })[];
  /** The current choice, which is ticked. */
  value?: Value;
  /** The choice that is being saved. No other can be made meanwhile. */
  saving?: Value;
  /** Closing the sheet afterwards is up to the caller. */
  onPick: (value: Value) => unknown;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** One choice from a list, with a search box once the list is long. Render it only while it is open. */
export function PickerSheet<Value>({ options, value, saving, onPick, children, ...sheet }: Props<Value>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const matches = textFilter(typed);
  const shown = options.filter((option) => matches(option.label, option.detail));
  const spinner = <ActivityIndicator color={colors.brand} aria-label={t('common.saving')} />;
  return (
    <Sheet {...sheet}>
      {children}
      {options.length > MOST_WITHOUT_SEARCH && (
        <SearchBox label={t('common.search')} value={typed} onChangeText={setTyped} />
      )}
      <View>
        {shown.map((option) => (
          <MenuRow
            key={String(option.value)}
            label={option.label}
            detail={option.detail}
            onPress={() => onPick(option.value)}
            disabled={saving !== undefined}
            trailing={
              option.value === saving ? spinner : option.value === value && <Icon name="check" tone="brand" />
            }
          />
        ))}
      </View>
      {shown.length === 0 && (
        <Text tone="secondary" className="py-6 text-center">
          {t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
