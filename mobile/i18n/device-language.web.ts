/** expo-localization would also work out number formats, which takes a slow phone a tenth of a second. */
export const deviceLanguageCode = () => navigator.language.split('-')[0];

export const useDeviceLanguageCode = deviceLanguageCode;
