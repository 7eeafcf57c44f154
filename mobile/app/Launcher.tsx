import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { applyLanguage } from '@/i18n';
import { launch } from '@/store/session';
import { fontFiles } from '@/theme/font-files';

/** Holds its children back until the fonts and the phone's stored session have been read. */
export function Launcher({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { top, left, right } = useSafeAreaInsets();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const isStarting = useAppSelector((state) => state.session.phase === 'starting');
  const language = useAppSelector((state) => state.preferences.language);
  const deviceLanguage = useLocales()[0].languageCode;
  const { attempt, failure } = useAttempt();
  const start = useCallback(() => attempt(() => dispatch(launch())), [attempt, dispatch]);

  useEffect(() => {
    if (isStarting) void start();
  }, [isStarting, start]);
  useLayoutEffect(() => void applyLanguage(language), [language, deviceLanguage]);

  return (
    <View
      className="flex-1 justify-center bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="dark" />
      {isStarting && failure && <ErrorState failure={failure} onRetry={start} />}
      {!isStarting && (fontsLoaded || fontError) && children}
    </View>
  );
}
