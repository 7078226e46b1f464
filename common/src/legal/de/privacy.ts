import type { LegalDocument, Operator } from '../legalDocument';

export function createPrivacyPolicy({ operatorName, supportEmail }: Operator): LegalDocument {
  return {
    title: 'Datenschutz',
    summary:
      'Dein genauer Standort verlässt nie dein Handy. Wir zeigen keine Werbung, verfolgen dich nicht über Apps hinweg und verkaufen keine Daten.',
    sections: [
      {
        heading: 'Wer verantwortlich ist',
        paragraphs: [
          `Für deine Daten auf Nearlight ist ${operatorName} verantwortlich. Du erreichst uns unter ${supportEmail}.`,
        ],
      },
      {
        heading: 'Dein Standort',
        paragraphs: [
          'Dein Handy rechnet seine Position in ein etwa 2,4 km breites Kartenfeld um und sendet nur dieses Feld, und nur bei geöffneter App. Dein letztes Feld speichern wir 2 Stunden, mit Hinweisen auf Menschen in der Nähe 7 Tage, dazu das Feld jedes Moments, den du teilst.',
          'Andere sehen eine grobe Entfernung wie „unter 5 km“. Wer die eigene Position fälscht, könnte dein Feld ermitteln, aber nichts Genaueres. Zwei Stunden nach deiner letzten Nutzung erscheinst du nicht mehr in der Nähe.',
        ],
      },
      {
        heading: 'Was wir speichern',
        bullets: [
          'Dein Konto: Geburtsdatum, Zeitzone, Einstellungen, die öffentlichen Schlüssel deiner Passkeys und ein Push-Token, wenn du Mitteilungen erlaubst. Nennt uns dein App-Store deine Altersspanne, speichern wir sie nur, wenn sie unter 18 liegt.',
          'Einen Hashwert deiner E-Mail-Adresse, gebildet mit einem geheimen Schlüssel: einen Fingerabdruck, an dem wir dich bei der Anmeldung erkennen. Ein zweiter steht für das Postfach und ist für Varianten wie name+zusatz@ gleich. Die Adresse selbst dient nur dem Versand des Codes und wird nicht gespeichert.',
          'Dein Profil, Moments, Antworten, Sparks, deine Auswahl in Split, Chats, Gefällt-mir-Angaben, geplante Treffen, Bilder, Sprachnachrichten, Mitteilungen, Blockierungen und Meldungen.',
          'Wenn du Dating wählst: dein Geschlecht und wen du daten möchtest, sofern du es angibst. Wir nutzen beides nur, um zu entscheiden, wer Dating in deinem Profil sieht und bei wem du es siehst. Beides wird gelöscht, wenn du Dating abwählst.',
          'Deine Käufe, wie der Store sie meldet. Zahlungsdaten sehen wir nie. Ein Abo, das du in einem neuen Konto wiederherstellst, behält den Verweis des Stores auf das alte.',
          'Zähler gegen Missbrauch, verknüpft mit deinem Konto oder einem Hashwert deiner E-Mail- oder IP-Adresse, höchstens eine Woche lang.',
        ],
      },
      {
        heading: 'Was andere sehen',
        paragraphs: [
          'Mitglieder sehen Name, Alter, Profiltext, Interessen, Absichten, Geschlecht (falls angegeben), Sprachen, Profilfarbe, Verifizierung und ob du online bist. Dein Geburtsdatum, deine E-Mail-Adresse und deine Auswahl in Split sehen sie nie. Wen du daten möchtest, sehen weder Mitglieder noch die Moderation. Die Übereinstimmung wird auf dem Handy berechnet und nie gespeichert.',
          'Inhalte werden automatisch geprüft. Die Moderation sieht, was aufgefallen ist oder gemeldet wurde, bei einer Meldung aus einem Chat auch dessen letzte 20 Nachrichten. Chats sind bei Übertragung und Speicherung verschlüsselt, aber nicht Ende-zu-Ende.',
        ],
      },
      {
        heading: 'Wie lange wir es speichern',
        bullets: [
          'Anmeldecodes gelten 10 Minuten. Die Reihenfolge einer Suche in Pulse bleibt 15 Minuten gespeichert.',
          'Bilder und Gesichtsscans zur Verifizierung werden einmal geprüft und binnen 10 Minuten gelöscht. Nur das Ergebnis bleibt.',
          'Moments und ihre Antworten werden nach 7 Tagen gelöscht.',
          'Bilder im Chat verfallen 24 Stunden nach dem ersten Ansehen, ungeöffnet nach 30 Tagen. Bilder von Pro-Mitgliedern bleiben im Chat.',
          'Die Nachrichten eines beendeten Chats bleiben 28 Tage gespeichert, für beide unsichtbar, damit er noch gemeldet werden kann.',
          'Mitteilungen werden nach 30 Tagen gelöscht.',
          'Wählst du „Nichts für mich“ oder lehnst einen Spark ab, speichern wir 30 Tage lang, dass du diese Person nicht sehen möchtest.',
          'Ein aufgelöstes Match verfällt nach 30 Tagen. Eine Blockierung gilt, bis du sie aufhebst oder dein Konto löschst. Geht sie auf ein neues Konto über, speichern wir so lange auch diese Verknüpfung.',
          'Die Kopie eines Inhalts in einer Meldung wird 30 Tage nach deren Abschluss gelöscht, und binnen 30 Tagen, wenn die Person, von der er stammt, ihr Konto löscht.',
          'Datum und Grund deiner Meldungen speichern wir, bis du dein Konto löschst, deine Kopie der Notiz 28 Tage lang. Die Moderation erfährt von uns nicht, wer gemeldet hat.',
          'Geht es um den Schutz von Kindern, kann die Moderation die Beweise sichern. Sie bleiben dann gespeichert, bis die Sicherung aufgehoben wird, auch wenn die gemeldete oder die meldende Person ihr Konto löscht.',
        ],
      },
      {
        heading: 'Wenn du dein Konto löschst',
        paragraphs: [
          'Ab dann kann dich niemand mehr finden oder anschreiben, und deine Daten werden binnen 30 Tagen gelöscht, außer Beweisen, die zum Schutz von Kindern gesichert sind. Bis dahin behalten wir nur deine beendeten Chats, Inhalte und Vorgänge in der Moderation, den Vermerk, dass das Konto gelöscht wird, und was ein neues Konto mit deiner Adresse übernehmen würde: Blockierungen und aufgelöste Matches anderer Mitglieder, deine Wartezeiten vor einem weiteren Spark und die an diesem Tag verbrauchten Sparks. Hat dich jemand blockiert, bleibt in der Liste dieser Person ein Eintrag mit einer Zufallsnummer und ohne deinen Namen, damit sie nicht erfährt, dass du gegangen bist. In den Wiederherstellungskopien unserer Datenbank können gelöschte Daten bis zu 7 Tage verbleiben.',
          'Der Hashwert deiner E-Mail-Adresse überdauert das Konto, damit sich niemand durch Löschen einer Meldung oder Sperre entzieht. Wir behalten ihn:',
        ],
        bullets: [
          '28 Tage lang, oder',
          'solange eine Sperre besteht, zusammen mit ihrem Grund, oder',
          'wenn du unter 18 bist, bis zu deinem 18. Geburtstag, zusammen mit diesem Datum.',
        ],
      },
      {
        heading: 'Wer sie verarbeitet und warum',
        paragraphs: [
          'Google (Firebase) betreibt unsere Server, ein E-Mail-Anbieter stellt deine Codes zu. Apple und Google wickeln Käufe und Mitteilungen ab. Eine Mitteilung enthält nie einen Standort, eine Übereinstimmung oder den Text einer Nachricht.',
          'Wir verarbeiten deine Daten, um den Dienst zu erbringen, für den du dich angemeldet hast, und aus unserem berechtigten Interesse an der Sicherheit der Mitglieder. Standort, Mitteilungen, Verifizierung und die Dating-Angaben brauchen deine Einwilligung, die du jederzeit widerrufen kannst.',
        ],
      },
      {
        heading: 'Deine Rechte',
        paragraphs: [
          `In der App kannst du dein Profil bearbeiten, deine Daten herunterladen und dein Konto löschen. Du kannst außerdem der Verarbeitung widersprechen, ihre Einschränkung oder eine Berichtigung verlangen und dich bei einer Datenschutzbehörde beschweren. Schreib an ${supportEmail}.`,
        ],
      },
    ],
  };
}
