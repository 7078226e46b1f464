import type { shared as english } from '../en/shared';

export const shared: typeof english = {
  back: 'Zurück',
  goBack: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  verified: 'Verifiziert',
  openProfile: 'Profil von {{name}} ansehen',
  matchScore: '{{score}} % Match',
  labelWithCount: '{{label}}, {{count}} neu',
  errorTitle: 'Das hat nicht geklappt',
  offlineTitle: 'Du bist offline',
  offlineList: 'Das wird geladen, sobald du wieder online bist.',
  outOfDate: 'Diese Liste ist vielleicht veraltet',
  savedAt: 'Zuletzt aktualisiert: {{time}}',
  continue: 'Weiter',
  done: 'Fertig',
  quote: '„{{text}}“',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Was du hier geändert hast, ist noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
