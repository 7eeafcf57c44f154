import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useLanguage } from '@/hooks/use-preferences';
import { useLaunch } from '@/hooks/use-session';
import { applyLanguage } from '@/i18n';
import { useDeviceLanguageCode } from '@/i18n/device-language';
import { fontFiles } from '@/theme/font-files';

/** Holds its children back until the fonts and the phone's stored session have been read. */
export function Launcher({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { isStarting, start } = useLaunch();
  const [language] = useLanguage();
  const deviceLanguage = useDeviceLanguageCode();
  const { attempt, failure } = useAttempt();

  useEffect(() => {
    if (isStarting) void attempt(start);
  }, [isStarting, attempt, start]);
  useLayoutEffect(() => void applyLanguage(language), [language, deviceLanguage]);

  return (
    <View
      className="flex-1 justify-center bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="dark" />
      {isStarting && failure && <ErrorState failure={failure} onRetry={() => attempt(start)} />}
      {!isStarting && (fontsLoaded || fontError) && children}
    </View>
  );
}
