import { i18n } from '../../i18n';

/** Tells apart the controls that every measurement has, for screen readers: "Trace: Withers". */
export function getControlLabel(action, subject) {
  return subject ? i18n.t('visit.actionFor', { action, subject }) : action;
}
