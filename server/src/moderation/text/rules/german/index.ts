import type { LanguageRules } from '../../types';
import { ABUSE_RULES, ABUSE_TERMS } from './abuse';
import { EXPLOITATION_RULES, EXPLOITATION_TERMS } from './exploitation';
import { HATE_EXEMPTIONS, HATE_RULES, HATE_TERMS } from './hate';
import { THREAT_RULES, THREAT_TERMS } from './threats';

const GRAMMAR_TERMS = {
  negation: `nicht, nie, niemals, kein(e|en|er|em), keineswegs`,
  you: `dich, euch`,
  toYou: `dir, euch`,
  your: `dein(e|en|em|er), eure(n|m|r), euer`,
  be: `sind, seid, ist, bist, waren, bleiben`,
  should: `sollte(n|t|st), soll(en|st), muss(t), müssen, müsste(n), gehör(en|t|st), verdien(en|t|st)`,
  // Words that would otherwise be read as a misspelling, a half or a compound of a word in the rules.
  ordinaryWord: `
    in, der, ne, er, es, se, re, en, je, ob, Fagott, Spaß, spaßig, schwüler, Marsch, Barsch, Kanal, Kanadier, Ratte,
    Schweinebraten, Schweinefleisch, Frauenarzt, Frauenfußball, Packung, packen, Männerabend, Mädelsabend, Tiergarten,
    Krankenhaus, Krankenschwester, Tierarzt, Polenta, Weiberfastnacht, Schlamm, schlampig, Negativ, Hurra, weise, Wiese,
    Spaten, späten, Tränen, cooles, knacke(n), kreiere, Kuppel(n), schieße, Schisse, Nigers, Ausländerhass, überwog,
    Negrin, Negre, Olague, Kånken, Poláček, Wicher`,
};

export const GERMAN_RULES: LanguageRules = {
  terms: { ...GRAMMAR_TERMS, ...ABUSE_TERMS, ...HATE_TERMS, ...THREAT_TERMS, ...EXPLOITATION_TERMS },
  hateExemptions: HATE_EXEMPTIONS,
  rules: [...ABUSE_RULES, ...THREAT_RULES, ...HATE_RULES, ...EXPLOITATION_RULES],
};
