import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { prepareHost } from '@/app/prepare-host';
import '@/theme/global.css';

prepareHost();
registerRootComponent(App);
