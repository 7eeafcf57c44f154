import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStack } from '@/components/common/routes';
import { createPhoneServices } from '@/services/phone-services';
import { createAppStore } from '@/store';
import { followInAddressBar, openingState } from './address-bar';
import { Launcher } from './Launcher';
import { Providers } from './Providers';
import { RootNavigator } from './root-navigator';

const store = createAppStore(createPhoneServices());
const navigation = createNavigationContainerRef<RootStack>();
const initialState = openingState();
followInAddressBar(navigation);

export function App() {
  return (
    <Providers store={store} navigation={navigation} initialState={initialState}>
      <Launcher>
        <RootNavigator />
      </Launcher>
    </Providers>
  );
}
