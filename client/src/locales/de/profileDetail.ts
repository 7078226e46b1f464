import type { profileDetail as english } from '../en/profileDetail';

export const profileDetail: typeof english = {
  sharedInterests: 'Das mögt ihr beide',
  otherInterests: 'Mag außerdem',
  interests: 'Mag',
  languages: 'Spricht',
  openedMoment: 'Aus dem geöffneten Moment',
  unavailableMessage: 'Das Profil kann gerade nicht angezeigt werden.',
  match: {
    levels: { rare: 'Seltenes Match', strong: 'Starkes Match', good: 'Einiges gemeinsam', low: 'Verschiedene Welten' },
    parts: { interests: 'Interessen', intentions: 'Absichten', language: 'Sprache', proximity: 'Entfernung' },
    shortLabel: 'Match',
    rowTitle: 'So passt ihr zusammen',
    subtitle: 'Was dich und {{name}} verbindet',
    inCommon_zero: 'nichts gemeinsam',
    inCommon_one: '{{count}} gemeinsam',
    inCommon_other: '{{count}} gemeinsam',
    interestsInCommon_zero: 'Keine gemeinsamen Interessen',
    interestsInCommon_one: '{{count}} gemeinsames Interesse',
    interestsInCommon_other: '{{count}} gemeinsame Interessen',
    unknownDistance: 'unbekannt, zählt nicht mit',
    privacy: 'Live berechnet, nie gespeichert',
  },
};
