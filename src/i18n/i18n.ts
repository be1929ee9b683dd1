import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
    defaultNS: (keyof typeof en)[];
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text, and documents escape it where they become HTML.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. Keys name their namespace: `t('common:save')`. */
export const t = i18n.t.bind(i18n);
