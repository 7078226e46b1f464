import type { ErrorDetails } from '@nearlight/common';
import { getRejectionText } from '../../core/errorText';
import { i18n } from '../../locales/i18n';

/** Translates the rejection of a name or bio. Only a name can be rejected as empty. */
export function getTextFieldError(rejection: ErrorDetails): string {
  return rejection.reason === 'textEmpty' ? i18n.t('profile.fields.nameRequired') : getRejectionText(rejection);
}
