import 'i18next';
import type { ENGLISH_CATALOGUE } from '../i18n/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_CATALOGUE };
  }
}
