import { i18n } from '@/i18n';

function declareLanguage() {
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('common.appName');
}

function keepForOffline() {
  const { serviceWorker, storage } = navigator;
  // The worker downloads every file, so it starts after what the first screen needs.
  addEventListener('load', () => void serviceWorker.register('/service-worker.js').catch(() => null));

  let isInUse = false;
  function noteUse() {
    // Firefox asks the user, which should not be the first thing that a visitor sees.
    if (!isInUse) void storage.persist();
    isInUse = true;
  }
  for (const touch of ['pointerdown', 'keydown'])
    addEventListener(touch, noteUse, { capture: true, once: true });

  // The kept release opens at once. A newer one replaces it now only if that interrupts nothing.
  if (serviceWorker.controller) serviceWorker.oncontrollerchange = () => isInUse || location.reload();
}

export function prepareHost() {
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);

  // Browsers offer service workers only over HTTPS and on localhost, and those inside iPhone apps never do.
  if (!__DEV__ && 'serviceWorker' in navigator) keepForOffline();
}
