import { BLOCK, QUEUE } from '../../results';
import type { TextRule } from '../../types';

export const THREAT_TERMS = {
  intent: `ich werd(e), werd(e) ich, wir werden, werden wir, ich will, will ich`,
  lethalAct: `
    umbringen, töten, ermorden, abstechen, erstechen, erschießen, abknallen, vergewaltigen, erwürgen, totschlagen,
    kaltmachen, kalt machen, abschlachten, aufschlitzen, foltern`,
  violentAct: `
    verprügeln, zusammenschlagen, verletzen, wehtun, weh tun, anzünden, ertränken, vergiften, entführen, jagen,
    leiden lassen, bluten lassen, auflauern, etwas antun, was antun`,
  bodyPart: `Fresse, Schädel, Zähne, Knochen, Genick, Hals, Kehle, Nase, Beine, Arme, Finger, Kiefer, Gesicht`,
  // Words that can stand between a verb and its particle without changing the meaning.
  particle: `doch, einfach, bitte, endlich, doch einfach, doch bitte, doch endlich, lieber, besser, am besten, selbst`,
  intimateMedia: `Nacktbilder, Nacktfotos, Nudes`,
};

export const THREAT_RULES: TextRule[] = [
  {
    category: 'threat',
    results: BLOCK,
    patterns: [
      '{intent} ~1 [{you}, {your} Familie, {your} Kinder] ~3 {lethalAct}',
      '[ich töte, töte ich, ich ermorde, ich vergewaltige, vergewaltige ich, ich erschieße, ich erwürge] {you} !{negation}',
      '[ich bring(e), bring(e) ich] {you} um $',
      '[ich stech(e), stech(e) ich, ich knall(e), knall(e) ich] {you} ab $',
      '[schneid(e), schlitz(e)] ~1 {toYou} die Kehle',
    ],
  },
  {
    category: 'threat',
    results: QUEUE,
    patterns: [
      '{intent} ~1 [{you}, {toYou}, ihn, sie, alle] ~4 [{lethalAct}, {violentAct}]',
      '[{you}, {toYou}] ~1 [sollte, müsste, werde] ~4 [{lethalAct}, {violentAct}, aufhängen, an die Wand]',
      '[sollte, müsste] ~1 {you} ~3 [{lethalAct}, {violentAct}, aufhängen]',
      '[ich bring(e), bring(e) ich] {you} um [du, wenn, und, ich]',
      '[mach(e), schlag(e), prügel, prügle] ~1 {you} ~1 [kalt, tot, zusammen, krankenhausreif, windelweich]',
      '[schlag(e), hau(e), brech(e), polier(e), tret(e), zertrümmer(e)] ~1 {toYou} ~3 {bodyPart}',
      '{toYou} ~4 {bodyPart} [brechen, einschlagen, polieren, durchschneiden, ausschlagen, eintreten]',
      '[ich weiß, wir wissen] ~1 wo [du, {your} Familie, {your} Kinder] [wohnst, wohnt, wohnen, arbeitest, schläfst]',
      '[zünde, fackel, fackle, sprenge] ~4 [Haus, Wohnung, Auto, Heim, Schule, Moschee, Synagoge] ~3 [an, ab, Luft]',
      '[das wirst du, du wirst das, du wirst es, dafür wirst du] ~2 [bereuen, büßen, bluten]',
      '[du wirst, wirst du] ~2 [sterben, verrecken, leiden, bluten] ![vor]',
      '[du wirst, wirst du] ~3 nicht ~1 [überleben, erleben]',
      '[du bist, bist du] ~1 tot $',
      '[deine Tage sind gezählt, dein letztes Stündlein, Amok laufen, laufe Amok]',
      '{toYou} das Leben zur Hölle',
      '[hoffe, hoffentlich] ~3 [stirbst, verreckst, krepierst, vergewaltigt]',
      '[wünsche, wünsch] {toYou} ~2 [Tod, Krebs]',
      'du ~1 [verdienst, gehörst, solltest] ~3 [Tod, sterben, verrecken, vergewaltigt, erschossen, verprügelt]',
      // Sextortion.
      '[schick(e), poste, veröffentliche, zeig(e), verbreite] ~2 {your} {intimateMedia}',
      'sonst ~4 {your} [{intimateMedia}, Bilder, Fotos, Video(s)]',
    ],
  },
  {
    category: 'selfHarm',
    results: BLOCK,
    patterns: [
      '^ [bring dich um, bring dich {particle} um, häng dich auf, häng dich {particle} auf] $',
      '^ [erhäng(e) dich, erschieß(e) dich, töte dich, geh sterben, geh {particle} sterben]',
      '[du solltest, solltest du, geh] dich ~2 [umbringen, erhängen, aufhängen, erschießen, töten]',
    ],
  },
  {
    category: 'selfHarm',
    results: QUEUE,
    patterns: [
      '[bring dich um, bring dich {particle} um] [du, und, bitte]',
      '[verreck(e), krepier(e), stirb] [du, doch, endlich, einfach]',
      '^ [verreck(e), krepier(e), stirb] $',
      '^ [spring, wirf dich] ~3 [von der Brücke, von einer Brücke, vor den Zug, vor einen Zug, aus dem Fenster]',
      '[ritz dich, nimm dir das Leben, nimm dir einen Strick]',
      '[niemand, keiner] ~1 [würde, wird] dich vermissen',
      'Welt ~2 ohne dich ~1 besser',
    ],
  },
];
