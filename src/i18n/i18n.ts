import {createInstance} from 'i18next';
import {translation as english} from './en/translation';
import {translation as spanish} from './es/translation';
import {formatBytes} from './formatNumber';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: english}, es: {translation: spanish}},
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: {escapeValue: false},
});

i18n.services.formatter?.add('bytes', (byteCount: number, language = 'en') =>
  formatBytes(byteCount, language),
);
