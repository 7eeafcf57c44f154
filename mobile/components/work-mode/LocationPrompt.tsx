import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/common';
import { useLocationPermission } from '@/hooks/use-location';
import { usePreference } from '@/hooks/use-preferences';
import { useLocationSharing } from '@/hooks/use-session';
import { shadows } from '@/theme/tokens';
import { adviceOn } from './location-advice';

/** Says who will see the position, before any is sent. The map stays usable whatever the answer. */
export const LocationPrompt = memo(function LocationPrompt() {
  const { t } = useTranslation();
  const { permission, ask } = useLocationPermission();
  const { sharesLocation } = useLocationSharing();
  const [isExplained, setExplained] = usePreference('locationExplained');
  const [isPutOff, setPutOff] = usePreference('locationPutOff');
  // Another account on this phone may have given the permission, so it does not prove that this user knows.
  if (!permission || !sharesLocation || (permission === 'granted' && isExplained)) return null;

  if (isPutOff) {
    return (
      <View testID="location-prompt" className="self-start">
        <IconButton
          variant="floating"
          icon="map-marker-off-outline"
          label={t('location.allow')}
          onPress={() => void setPutOff(false)}
        />
      </View>
    );
  }

  function accept() {
    void setExplained(true);
    return ask();
  }
  const { message, action } =
    permission === 'granted' || permission === 'unasked'
      ? {
          message: t('location.explanation'),
          action: {
            label: t(permission === 'granted' ? 'location.understood' : 'location.allow'),
            onPress: accept,
          },
        }
      : adviceOn(t, permission);

  return (
    <View testID="location-prompt" className="gap-2 rounded-2xl bg-page p-3" style={shadows.floating}>
      <Text variant="detail">{message}</Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="link"
          size="small"
          label={t('location.notNow')}
          onPress={() => void setPutOff(true)}
        />
        {action && <Button variant="outline" size="small" {...action} />}
      </View>
    </View>
  );
});
