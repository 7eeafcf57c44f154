import { i18n } from '@/i18n';

export function prepareHost() {
  const declareLanguage = () => (document.documentElement.lang = i18n.language);
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);

  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__ && isSecureContext) void navigator.serviceWorker.register('/service-worker.js');
}
