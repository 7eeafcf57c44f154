import { getLocales, useLocales } from 'expo-localization';

export const deviceLanguageCode = () => getLocales()[0].languageCode;

/** Android changes it without restarting the app. */
export const useDeviceLanguageCode = () => useLocales()[0].languageCode;
