import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next, setI18n } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React draws strings as text, so escaping them here would show the entities.
  interpolation: { escapeValue: false },
});

// Every component that mounts copies the instance's own properties. This one inherits them all.
setI18n(Object.create(i18n) as typeof i18n);
