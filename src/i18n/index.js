import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppError } from '../domain/AppError';
import en from './en.json';

export const i18n = createInstance();

// Strings are rendered as text, and the report escapes its own HTML, so i18next escapes nothing.
i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** Returns the message that the fitter sees for any thrown value. */
export function getErrorMessage(error) {
  return error instanceof AppError
    ? i18n.t(`errors.${error.code}`, error.details)
    : i18n.t('errors.unknown');
}
