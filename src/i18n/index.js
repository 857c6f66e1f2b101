import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppError } from '../domain/AppError';
import assist from './en/assist.json';
import backup from './en/backup.json';
import camera from './en/camera.json';
import common from './en/common.json';
import data from './en/data.json';
import geometry from './en/geometry.json';
import media from './en/media.json';
import models from './en/models.json';
import notebook from './en/notebook.json';
import report from './en/report.json';
import savedModels from './en/savedModels.json';
import visits from './en/visits.json';
import workbench from './en/workbench.json';

export const i18n = createInstance();

// Strings are rendered as text, and the report escapes its own HTML, so i18next escapes nothing.
i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
});

[
  assist,
  backup,
  camera,
  common,
  data,
  geometry,
  media,
  models,
  notebook,
  report,
  savedModels,
  visits,
  workbench,
].forEach(strings => i18n.addResourceBundle('en', 'translation', strings, true));

/** Returns the message that the fitter sees for any thrown value. */
export function getErrorMessage(error) {
  return error instanceof AppError
    ? i18n.t(`errors.${error.code}`, error.details)
    : i18n.t('errors.unknown');
}
