import type { LegalDocument, Operator } from '../legalDocument';

export function createTerms({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Bedingungen',
    summary:
      'Sei mindestens 18, sei du selbst und sei freundlich. Inhalte und Konten, die anderen schaden, entfernen wir.',
    sections: [
      {
        heading: 'Wer mitmachen kann',
        paragraphs: [
          `Nearlight wird von ${operatorName} betrieben. Diese Nutzungsbedingungen sind die Vereinbarung zwischen dir und uns.`,
          'Du musst mindestens 18 sein und dein echtes Geburtsdatum angeben. Du darfst ein Konto haben, nur für dich selbst.',
        ],
      },
      {
        heading: 'Was nicht erlaubt ist',
        paragraphs: ['Wir dulden weder anstößige Inhalte noch übergriffiges Verhalten. Verboten sind:'],
        bullets: [
          'Drohungen, Belästigung, Hass oder Aufrufe zur Selbstverletzung.',
          'Alles, was Kinder sexualisiert oder gefährdet.',
          'Ungefragte sexuelle Inhalte und Angebote für bezahlten Sex.',
          'Betrug, Bitten um Geld, Werbung und Spam.',
          'Die Identität, Bilder oder privaten Angaben anderer Menschen.',
          'Alles Rechtswidrige. Du darfst auch keine Daten von Mitgliedern sammeln oder versuchen, jemanden zu orten.',
        ],
      },
      {
        heading: 'Deine Inhalte',
        paragraphs: [
          'Was du schreibst, bleibt deins. Du erlaubst uns, es zu speichern, zu prüfen und den Mitgliedern zu zeigen, für die es bestimmt ist, solange es auf Nearlight steht.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          'Namen, Profiltexte, Moments, Nachrichten und Bilder werden automatisch geprüft. Inhalte können abgelehnt oder der Moderation vorgelegt werden. Sie prüft auch Meldungen und kann Inhalte ausblenden oder Konten sperren.',
          `Bei einer Sperre zeigt dir die App den Grund. Gegen jede Entscheidung kannst du unter ${supportEmail} Einspruch einlegen.`,
        ],
      },
      {
        heading: 'Abos und Käufe',
        bullets: [
          'Plus, Pro, Spark-Pakete und Ultra Sparks kaufst du im App Store oder bei Google Play. Es gelten deren Regeln für Erstattungen.',
          'Ein Abo verlängert sich, bis du es in deinen Store-Einstellungen kündigst. Das Löschen deines Kontos kündigt es nicht.',
          'Abgelehnte oder abgelaufene Sparks werden nicht erstattet. Sparks haben keinen Geldwert und enden mit deinem Konto.',
        ],
      },
      {
        heading: 'Treffen',
        paragraphs: [
          'Wir überprüfen niemandes Vorgeschichte. Das Abzeichen „Verifiziert“ zeigt, dass ein echter Mensch eine Selfie-Prüfung bestanden hat, nicht, wer er ist. Bitte lies vor einem Treffen die Sicherheitstipps.',
        ],
      },
      {
        heading: 'Haftung',
        paragraphs: [
          'Wir tun viel dafür, dass Nearlight erreichbar ist, können das aber nicht jederzeit versprechen, ebenso wenig ein Match. Mitglieder sind für ihr Verhalten selbst verantwortlich. Deine gesetzlichen Verbraucherrechte und jede gesetzlich zwingende Haftung bleiben unberührt.',
        ],
      },
      {
        heading: 'Ende und Änderungen',
        paragraphs: [
          `Du kannst dein Konto jederzeit in den Einstellungen löschen. Über wichtige Änderungen dieser Bedingungen informieren wir dich vorab. Fragen gehen an ${supportEmail}.`,
        ],
      },
    ],
  };
}
