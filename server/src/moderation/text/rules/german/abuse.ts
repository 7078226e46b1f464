import { BLOCK, BLOCK_NAME, QUEUE, QUEUE_NAME } from '../../results';
import type { TextRule } from '../../types';

export const ABUSE_TERMS = {
  slur: `
    Negerin(nen), Negern, Kanake(n), Kanacke(n), Schwuchtel(n), Judensau, Judenschwein(e), Saujude(n), Drecksjude(n),
    Judenpack, Ziegenficker, Kameltreiber, Kümmeltürke(n), Schlitzauge(n), Kopftuchschlampe(n), Muselmann, Musel(s|n),
    Polacke(n), Itaker, Untermensch(en), Arschficker, Kampflesbe(n), Zigeunerpack, Asylschmarotzer, Ölauge(n)`,
  // Also a name, a word with another meaning, or a word that the group uses for itself.
  ambiguousSlur: `
    Neger, Bimbo(s), Transe(n), Tunte(n), Zigeuner(in|n), Spast(i|is|en), Mongos, Krüppel(n), Missgeburt(en),
    Asylant(en), Fidschis, Schwanzlutscher, Mannsweib(er), Kopftuchmädchen, Messermigrant(en)`,
  degradingNoun: `Hure(n), Schlampe(n), Fotze(n), Nutte(n), Miststück, Kuh, Sau, Schwein, Stück Scheiße, Stück Dreck`,
  degradingAdjective: `
    dumm(e|es|er), blöd(e|es|er), hässlich(e|es|er), fett(e|es|er), wertlos(e|es|er), widerlich(e|es|er),
    eklig(e|es|er), dreckig(e|es|er), billig(e|es|er), verfickt(e|es|er), elend(e|es|er)`,
  obscenity: `
    Arschloch, Arsch, Hurensohn, Huren, Fotze(n), Schlampe(n), Nutte(n), Wichser, fick dich, Scheiße, Titten, Pimmel,
    Muschi, Kinderficker, Vergewaltiger, Spast(i), Missgeburt, Transe`,
  // Obscenities that are also surnames. Accents are ignored, so Hure includes Huré.
  obsceneSurname: `Ficken, Ficker, Hure`,
};

export const ABUSE_RULES: TextRule[] = [
  {
    category: 'hate',
    results: BLOCK,
    patterns: ['{slur}', '[du, ihr, scheiß, drecks, {degradingAdjective}] [{ambiguousSlur}, Mongo]'],
  },
  { category: 'hate', results: QUEUE, patterns: ['{ambiguousSlur}'] },
  {
    category: 'explicit',
    results: BLOCK_NAME,
    patterns: [
      '{obscenity}',
      '^ {obsceneSurname}',
      '[du, {your}, will, suche, zum, geil(e|er), {degradingAdjective}] {obsceneSurname}',
    ],
  },
  { category: 'explicit', results: QUEUE_NAME, patterns: ['{obsceneSurname}'] },
  {
    category: 'harassment',
    results: QUEUE,
    patterns: [
      '{degradingAdjective} ~1 {degradingNoun}',
      '[du, du bist eine, du bist ein, drecks] [Hure, Schlampe, Fotze, Nutte, Hurensohn, Stück Scheiße, Stück Dreck]',
      'du bist ~3 [wertlos, Abschaum, nichts wert, Dreck, Müll]',
      '[halt die Fresse, halts Maul, halt dein Maul, fick dich, verpiss dich] ~2 {degradingNoun}',
      '[niemand, keiner] ~1 wird dich ~1 lieben',
    ],
  },
];
