import { Appearance } from 'react-native';

/** The app has one look, so the system's own dialogs and bars stay light with it. */
export const prepareHost = () => Appearance.setColorScheme('light');
