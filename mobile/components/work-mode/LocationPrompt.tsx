import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { LocationPermission } from '@/services/location/permission';
import { openSystemSettings } from '@/services/location/system-settings';
import { savePreferences } from '@/store/preferences';
import { shadows } from '@/theme/tokens';

interface Props {
  permission: LocationPermission;
  onAsk: () => Promise<void>;
  onDismiss: () => void;
}

/** Says who will see the position, before the system asks. The map stays usable whatever the answer. */
export function LocationPrompt({ permission, onAsk, onDismiss }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExplained = useAppSelector((state) => state.preferences.account.locationExplained);
  // Another account on this phone may have given the permission, so it does not prove that this user knows.
  if (permission === 'granted' && isExplained) return null;

  const noteExplained = () => void dispatch(savePreferences({ locationExplained: true }));
  const explanation = t('location.explanation');
  const denied = openSystemSettings
    ? { message: t('location.denied'), label: t('location.openSettings'), onPress: openSystemSettings }
    : {
        message: `${t('location.denied')} ${t('location.inBrowser')}`,
        label: t('location.checkAgain'),
        onPress: onAsk,
      };
  const { message, ...action } = {
    denied,
    granted: { message: explanation, label: t('location.understood'), onPress: noteExplained },
    unasked: { message: explanation, label: t('location.allow'), onPress: () => (noteExplained(), onAsk()) },
  }[permission];

  return (
    <View testID="location-prompt" className="gap-2 rounded-2xl bg-page p-3" style={shadows.floating}>
      <Text variant="detail">{message}</Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        {permission !== 'granted' && (
          <Button variant="link" size="small" label={t('location.notNow')} onPress={onDismiss} />
        )}
        <Button variant="outline" size="small" {...action} />
      </View>
    </View>
  );
}
