import { profileCatalog } from './profileCatalog';
import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  ...profileCatalog,
  genders: { woman: 'Frau', man: 'Mann', nonBinary: 'Nichtbinär' },
  intentionDescriptions: {
    friendship: 'Menschen, mit denen du den Alltag teilst',
    dating: 'Offen für etwas Romantisches',
    activityPartner: 'Begleitung für Sport, Konzert oder Spiel',
    chat: 'Ein gutes Gespräch, ganz ohne Pläne',
  },
  fields: {
    displayName: 'Name',
    nameRequired: 'Gib einen Namen ein. Ein Vor- oder Spitzname genügt.',
    namePlaceholder: 'Vorname oder Spitzname',
    bio: 'Über dich',
    bioPlaceholder: 'Ein paar Zeilen, die nach dir klingen',
    interests: 'Interessen',
    intentions: 'Auf der Suche nach',
    languages: 'Sprachen',
    gender: 'Dein Geschlecht',
    datingGenders: 'Wen du daten möchtest',
    tooManyInterests: 'Du kannst bis zu {{maximum}} wählen. Entferne zuerst eins.',
    searchLanguages: 'Sprachen suchen',
    noLanguageFound: 'Diese Sprache steht nicht auf unserer Liste. Versuch eine andere Schreibweise oder Sprache.',
  },
  dating: {
    promptSubtitle: 'Beide sind freiwillig und später im Profil änderbar.',
    noGender: 'Keine Angabe',
    genderNote: 'Steht in deinem Profil.',
    noGenderNote:
      'Eine Angabe steht in deinem Profil. Ohne sie passt du beim Dating nur zu Menschen, die für alle offen sind.',
    groups: { woman: 'Frauen', man: 'Männer', nonBinary: 'Nichtbinäre' },
    everyone: 'Alle',
    datingGendersNote: 'Wird nie angezeigt. Wir nutzen es nur, damit Dating für beide Seiten passt.',
  },
  setup: {
    skip: 'Überspringen',
    progress: 'Schritt {{step}} von {{stepCount}}',
    leave: 'Einrichtung verlassen',
    leaveMessage:
      'Du kannst dein Profil bei der nächsten Anmeldung fertigstellen. Deine bisherigen Antworten werden von diesem Handy entfernt.',
    pickAtLeast: 'Wähle mindestens {{minimum}}',
    pickMore: 'Wähle noch {{count}}',
    continueWithCount: 'Weiter · {{count}} gewählt',
    name: {
      title: 'Wie sollen dich andere nennen?',
      subtitle: 'Ein Vorname oder Spitzname genügt.',
      placeholderName: 'Du',
      avatarBody: 'Eine Initiale und eine Farbe. Nie ein Foto.',
    },
    bio: {
      title: 'Was sollte man über dich wissen?',
      subtitle: 'Ohne Fotos sprechen deine Worte für dich.',
      startersTitle: 'Tipp einen Anfang an und schreib weiter',
      starters: {
        sunday: 'Mein idealer Sonntag ist',
        topic: 'Stundenlang reden kann ich über',
        place: 'Meinem Besuch zeige ich',
      },
    },
    interests: {
      title: 'Womit verbringst du gern Zeit?',
      subtitle: 'Wähle {{minimum}} bis {{maximum}}. Sie bestimmen, wer zu dir passt.',
    },
    intentions: {
      title: 'Wonach suchst du hier?',
      subtitle: 'Wähle alles, was passt. Du kannst es jederzeit ändern.',
    },
    dating: {
      title: 'Zwei Fragen zum Dating',
      subtitle: 'Freiwillig, und wieder gelöscht, wenn du Dating abwählst.',
    },
    languages: {
      title: 'Welche Sprachen sprichst du?',
      subtitle: 'Wähle jede, in der du gern schreibst.',
    },
    location: {
      title: 'Sieh, wer nah ist',
      subtitle: 'Nearlight braucht deinen ungefähren Standort.',
      skip: 'Ohne Standort weiter',
      denied:
        'Pulse, Moments und Split bleiben gesperrt, bis du ihn in den Einstellungen erlaubst. Sparks und Chats gehen auch ohne.',
      facts: {
        device: 'Deine genaue Position bleibt auf dem Handy',
        band: 'Andere sehen nur eine grobe Entfernung',
        foreground: 'Nur bei geöffneter App genutzt',
      },
    },
    review: {
      title: 'Das bist du',
      subtitle: 'Nur eins noch: wie wir hier miteinander umgehen.',
      rules: {
        honesty: 'Sei du selbst. Ein Konto, dein echtes Alter.',
        kindness: 'Sei freundlich. Belästigung, Hass und Betrug führen zur Sperre.',
        safety: 'Sag Bescheid. Du kannst jede Person jederzeit blockieren oder melden.',
      },
      readTerms: 'Bedingungen lesen',
      readPrivacy: 'Datenschutz lesen',
      accept: 'Ich stimme den Bedingungen zu',
      finish: 'Los geht’s',
    },
  },
  own: {
    emptyBio: 'Noch kein Profiltext. Ein, zwei Zeilen machen das erste Hallo leichter.',
    hiddenTitle: 'Dein Profil ist ausgeblendet',
    hiddenMessage:
      'Die Moderation hat in Name oder Profiltext einen Verstoß gefunden. Ändere den Text, dann prüft sie ihn erneut.',
    rewritePendingMessage: 'Dein neuer Text wartet auf die Moderation. Nach der Freigabe bist du wieder sichtbar.',
  },
  edit: {
    title: 'Profil bearbeiten',
    change: 'Ändern',
    changeTrait: 'Ändern: {{trait}}',
    interestRequirement: 'Wähle {{minimum}} bis {{maximum}}.',
    atLeastOne: 'Wähle mindestens eine Option.',
    save: 'Speichern',
    rejected: 'Nicht gespeichert. Bitte prüfe „{{field}}“.',
    saved: 'Profil gespeichert',
  },
  errors: {
    termsNotAccepted: 'Stimme den Nutzungsbedingungen zu, um fortzufahren.',
  },
};
