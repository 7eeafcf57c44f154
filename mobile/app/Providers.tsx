import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayHost, ToastHost } from '@/components/common';
import { i18n } from '@/i18n';
import type { AppStore } from '@/store';
import { navigationTheme, paperTheme } from '@/theme/library-themes';

interface Props extends Pick<ComponentProps<typeof NavigationContainer>, 'initialState'> {
  store: AppStore;
  children: ReactNode;
}

export function Providers({ store, initialState, children }: Props) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider theme={paperTheme}>
              <NavigationContainer
                theme={navigationTheme}
                initialState={initialState}
                documentTitle={{ enabled: false }}
              >
                <ToastHost>
                  <OverlayHost>{children}</OverlayHost>
                </ToastHost>
              </NavigationContainer>
            </ThemeProvider>
          </I18nextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
