import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguageCode } from './device-language';
import { formatNumber, type Language } from './format';
import en from './en.json';
import ko from './ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const deviceLanguage = (): Language => (deviceLanguageCode() === 'ko' ? 'ko' : 'en');

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React renders these as text, never as markup.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));

/** Null follows the device. */
export const applyLanguage = (preferred: Language | null) =>
  i18n.changeLanguage(preferred ?? deviceLanguage());
