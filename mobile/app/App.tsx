import { createPhoneServices } from '@/services/phone-services';
import { createAppStore } from '@/store';
import { Launcher } from './Launcher';
import { Providers } from './Providers';
import { RootNavigator } from './root-navigator';

const store = createAppStore(createPhoneServices());

export function App() {
  return (
    <Providers store={store}>
      <Launcher>
        <RootNavigator />
      </Launcher>
    </Providers>
  );
}
