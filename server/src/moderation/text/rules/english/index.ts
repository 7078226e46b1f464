import type { LanguageRules } from '../../types';
import { ABUSE_RULES, ABUSE_TERMS } from './abuse';
import { EXPLOITATION_RULES, EXPLOITATION_TERMS } from './exploitation';
import { HATE_EXEMPTIONS, HATE_RULES, HATE_TERMS } from './hate';
import { THREAT_RULES, THREAT_TERMS } from './threats';

const GRAMMAR_TERMS = {
  negation: `not, never, don't, doesn't, didn't, isn't, aren't, wasn't, won't, wouldn't, shouldn't, can't, cannot, nor`,
  you: `you, u, ya, yall`,
  your: `your, ur`,
  youAre: `you're, ur, you are, u are, u r, you r, your`,
  yourself: `yourself, urself, yourselves, your self, ur self`,
  iAm: `I'm, I am`,
  be: `are, is, r, were, aren't they, will always be, have always been, seem, look, smell, act`,
  should: `should, must, ought to, need(s) to, deserve(s) to, have to, has to, gotta, will, shall`,
  // Words that would otherwise be read as a misspelling, a half or a compound of a word in the rules.
  ordinaryWord: `
    ok, okay, out, call(s), wet, rag, towel, bean, chin, therapist(s), Niger, Nigeria(n), snigger(s|ed|ing), mankind,
    manslaughter, rapids, trial(s), salve(s), sacred, scared, united, angel(s), form, diary, violet, interior,
    creatures, retreat, raccoon(s), cocoon(s), tycoon(s), homophobe(s), homework, cocktail(s), skill(s), grape(s),
    Scunthorpe, shiitake, Pakistan, aslant, hangmen, midges, musses, spats, pussycat, Negros, Daries, Toron, Imbimbo,
    Murats, Pak, Hu, Ren`,
};

export const ENGLISH_RULES: LanguageRules = {
  terms: { ...GRAMMAR_TERMS, ...ABUSE_TERMS, ...HATE_TERMS, ...THREAT_TERMS, ...EXPLOITATION_TERMS },
  hateExemptions: HATE_EXEMPTIONS,
  rules: [...ABUSE_RULES, ...THREAT_RULES, ...HATE_RULES, ...EXPLOITATION_RULES],
};
