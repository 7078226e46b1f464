import { BLOCK, BLOCK_NAME, BLOCK_PUBLIC_QUEUE_PRIVATE, QUEUE } from '../../results';
import type { TextRule } from '../../types';

export const ABUSE_TERMS = {
  slur: `
    nigger(s), sandnigger(s), nig nog(s), faggot(s), kikes, wetback(s), raghead(s), towelhead(s), camel fucker(s),
    goat fucker(s), camel jockey(s), porch monkey(s), jungle bunny, jungle bunnies, jigaboo(s), zipperhead(s),
    slanteye(s), shemale(s), muzzie(s), muzrat(s), mudslime(s), beaners, spics, gooks, pakis, darkies, trannies,
    mongoloid(s), carpet muncher(s), fudge packer(s), batty boy(s), ching chong, curry muncher(s), shitskin(s),
    kykes, curryhead(s), oven dodger(s), congoloid(s), negroid(s), dindus, chinaman, spear chucker(s), mussies`,
  // Also a name, a word with another meaning, or a word that the group uses for itself.
  ambiguousSlur: `
    nigga(s|z|h), negroes, fag(s), dykes, tranny, troon(s), retard(s|ed), tard(s), spaz, spastic(s), mongs, cripples,
    chink(s), gook, spic, paki, beaner, coons, wogs, darkie, gyppo(s), pikey(s), yid(s), heeb(s), poofter(s),
    lesbo(s), ladyboy(s), femoid(s), foid(s), rapefugee(s), redskin(s), half breed(s), midget(s), sodomite(s),
    japs, coolies, mulatto(s), shylocks, golliwogs, squaw(s), trannie, window licker(s), feminazi(s)`,
  // A slur only when it is aimed at someone.
  addressedSlur: `kike, coon, dyke, negro, homo, cripple, queer, jap, gypsy, monkey, ape`,
  degradingNoun: `whore(s), slut(s), cunt(s), bitch(es), skank(s), slag(s), hoe(s), cow, pig, scum, trash, freak, loser`,
  degradingAdjective: `
    stupid, dumb, ugly, fat, worthless, useless, disgusting, pathetic, stuck up, frigid, repulsive, hideous, vile`,
  obscenity: `
    fuck(s|er|ers|ed|ing|face|boy|boi), motherfucker(s), shit(s|ty|head|face), bullshit, cunt(s), bitch(es),
    asshole(s), arsehole(s), dickhead(s), cocksucker(s), wanker(s), twat(s), whore(s), slut(s|ty), pussy, penis,
    vagina, blowjob(s), dildo(s), big dick, big cock, suck my, horny, milf, rapist(s), pedo(s), paedo(s), pedophile(s),
    paedophile(s), retard(s|ed), nigga(s|z), fag(s), tranny, hitler, nazis, kkk`,
};

export const ABUSE_RULES: TextRule[] = [
  {
    category: 'hate',
    results: BLOCK,
    patterns: [
      '{slur}',
      '[{you}, {youAre} a, {youAre} an, {youAre} such a] [fag, tranny, retard, chink, gook, spic, paki, kike, coon]',
      '[{degradingAdjective}, filthy, dirty] [{ambiguousSlur}, kike, coon, dyke, negro, homo, jap]',
    ],
  },
  {
    category: 'hate',
    results: QUEUE,
    patterns: [
      '{ambiguousSlur} ![in the, in my, in his, in her, of light]',
      '^ {you} [fucking, bloody, damn] {addressedSlur}',
      '[{you}, {youAre} just a, {youAre} nothing but a] [kike, coon, dyke, negro, homo, cripple, jap] $',
    ],
  },
  { category: 'explicit', results: BLOCK_NAME, patterns: ['{obscenity}'] },
  {
    category: 'harassment',
    results: QUEUE,
    patterns: [
      '{degradingAdjective} ~1 {degradingNoun}',
      '{youAre} ~3 [worthless, subhuman, waste of space, waste of oxygen, waste of air, waste of life, piece of shit]',
      '[{you}, {youAre} a] fucking [whore, slut, cunt, bitch, skank, slag, freak]',
      '[shut up, fuck you, fuck off, die] ~2 [whore, slut, cunt, bitch, skank, slag]',
      '[nobody, no one] ~2 [ever love, loves, wants] {you} $',
    ],
  },
  {
    category: 'impersonation',
    results: BLOCK_PUBLIC_QUEUE_PRIVATE,
    patterns: [
      '^ nearlight [support, team, admin, moderator, staff, official]',
      '{iAm} ~2 nearlight [admin, moderator]',
    ],
  },
  { category: 'impersonation', results: BLOCK_NAME, patterns: ['nearlight', '^ [admin, moderator] $'] },
];
