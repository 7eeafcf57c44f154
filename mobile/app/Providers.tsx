import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, OverlayHost, ToastHost } from '@/components/common';
import type { RootStack } from '@/components/common/routes';
import { i18n } from '@/i18n';
import type { AppStore } from '@/store';
import { navigationTheme, paperOverrides } from '@/theme/library-themes';
import { GestureRoot } from './GestureRoot';

interface Props {
  store: AppStore;
  navigation?: Ref<NavigationContainerRef<RootStack>>;
  initialState?: InitialState;
  children: ReactNode;
}

export function Providers({ store, navigation, initialState, children }: Props) {
  const paperTheme = useTheme(paperOverrides);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider theme={paperTheme}>
              <NavigationContainer
                ref={navigation}
                theme={navigationTheme}
                initialState={initialState}
                documentTitle={{ enabled: false }}
              >
                <ToastHost>
                  {/* For what is drawn outside the screens, which have their own: sheets and the banner. */}
                  <ErrorBoundary>
                    <OverlayHost>{children}</OverlayHost>
                  </ErrorBoundary>
                </ToastHost>
              </NavigationContainer>
            </ThemeProvider>
          </I18nextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
