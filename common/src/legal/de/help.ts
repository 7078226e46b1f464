import type { LegalDocument, Operator } from '../legalDocument';

export function createChildSafetyStandards({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Kinderschutz',
    summary:
      'Nearlight ist nur für Erwachsene. Sexueller Missbrauch und die Ausbeutung von Kindern sind ausnahmslos verboten.',
    sections: [
      {
        heading: 'Unsere Standards',
        bullets: [
          'Niemand unter 18 darf Nearlight nutzen. Ein entsprechendes Geburtsdatum sperrt das Konto, und Löschen hebt die Sperre nicht auf.',
          'Inhalte, die Kinder sexualisieren, sowie Grooming, sexuelle Erpressung und Menschenhandel sind verboten.',
          'Texte werden auf Hinweise geprüft, dass ein Mitglied minderjährig ist. Solche Meldungen bearbeitet die Moderation zuerst.',
        ],
      },
      {
        heading: 'So meldest du etwas',
        paragraphs: [
          'Öffne das Menü eines Profils, eines Moments oder einer Nachricht und wähle „Melden“. Die Person erfährt nicht, wer sie gemeldet hat. Ist ein Kind akut in Gefahr, ruf zuerst die Polizei.',
        ],
      },
      {
        heading: 'Was wir tun',
        paragraphs: [
          'Wir entfernen den Inhalt, sperren das Konto und melden Missbrauchsdarstellungen den zuständigen Behörden, wie es das Gesetz verlangt.',
          `Die Anlaufstelle für Kinderschutz bei ${operatorName} ist ${supportEmail}.`,
        ],
      },
    ],
  };
}

export function createSafetyTips(): LegalDocument {
  return {
    title: 'Sicherheitstipps',
    summary: 'Lass dir Zeit und vertrau deinem Gefühl. Du schuldest niemandem eine Antwort, ein Bild oder ein Treffen.',
    sections: [
      {
        heading: 'Beim Schreiben',
        bullets: [
          'Bleib auf Nearlight, bis du dich sicher fühlst. Sei vorsichtig, wenn dich jemand zu einer anderen App drängt.',
          'Behalte Adresse, Arbeitsplatz und Tagesablauf für dich.',
          'Schick nie Geld, Gutscheine oder Anmeldecodes, egal wie die Geschichte klingt.',
          'Ein Bild lässt sich festhalten, bevor es verfällt. Sende nur, was notfalls auch andere sehen dürften.',
        ],
      },
      {
        heading: 'Beim Treffen',
        bullets: [
          'Wähle für die ersten Male einen belebten, öffentlichen Ort.',
          'Sag einer vertrauten Person, wohin du gehst und wann du zurück sein willst.',
          'Komm selbstständig hin und zurück, mit geladenem Handy.',
          'Behalte dein Getränk im Blick und geh, wann immer du willst.',
        ],
      },
      {
        heading: 'Wenn etwas nicht stimmt',
        bullets: [
          'Blockieren und melden kannst du in jedem Profil, Moment und Chat. Die andere Person wird nicht benachrichtigt.',
          'Einen beendeten Chat kannst du noch 28 Tage lang unter „Hilfe und Sicherheit“ melden.',
          'Wähle im Notfall den örtlichen Notruf: 112 in der EU und der Schweiz.',
        ],
      },
    ],
  };
}

export function createSupportPage({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Support',
    summary: `Nearlight wird von ${operatorName} betrieben. Fehlt hier deine Antwort, schreib an ${supportEmail}.`,
    sections: [
      {
        heading: 'Mein Code kommt nicht an',
        paragraphs: [
          'Prüfe die Adresse und deinen Spam-Ordner und fordere dann einen neuen Code an. Es gilt nur der neueste, und du kannst fünf pro Stunde anfordern.',
        ],
      },
      {
        heading: 'Pulse ist leer',
        paragraphs: [
          'Pulse zeigt Mitglieder im Umkreis von 25 km, die die App in den letzten zwei Stunden genutzt haben. Prüfe, ob der Standort erlaubt ist, und lockere deine Filter.',
        ],
      },
      {
        heading: 'Wie funktionieren Sparks?',
        paragraphs: [
          'Ein Spark zeigt jemandem, dass du gern schreiben würdest. Nimmt die Person ihn binnen 72 Stunden an, öffnet sich ein Chat. Deine täglichen Sparks füllen sich um Mitternacht auf.',
        ],
      },
      {
        heading: 'Ein Kauf fehlt',
        paragraphs: [
          'Öffne den Store und wähle „Käufe wiederherstellen“. Kündigungen und Erstattungen laufen über dein Konto im App Store oder bei Google Play.',
        ],
      },
      {
        heading: 'Wie lösche ich mein Konto?',
        paragraphs: [
          'Öffne Profil, dann Einstellungen, dann „Konto löschen“. Ein Abo wird dadurch nicht gekündigt, beende es also zuerst in deinen Store-Einstellungen.',
        ],
      },
    ],
  };
}
