import { BLOCK, QUEUE } from '../../results';
import type { TextRule } from '../../types';

export const HATE_TERMS = {
  // Also colours, cuisines and languages, so these need a noun after them.
  identity: `
    black, white, brown, asian, african, arab, indian, chinese, mexican, hispanic, turkish, polish, pakistani, roma,
    romanian, irish, coloured, colored, foreign, christian, bi, deaf, blind, female, non white, mixed race`,
  person: `people, person, ppl, peeps, folk(s), man, men, woman, women, guy(s), girl(s), boys, kid(s), community, race`,
  minority: `
    {identity} {person}, blacks, whites, non whites, asians, africans, arabs, indians, mexicans, latinos, latinas,
    hispanics, turks, pakistanis, syrians, afghans, somalis, romanians, albanians, nigerians, gypsies, dalits,
    aboriginals, the chinese, immigrant(s), migrant(s), refugee(s), foreigner(s), asylum seeker(s), illegals,
    illegal aliens, minorities, muslim(s), moslem(s), islam, jew(s|ish), hindu(s), sikh(s), buddhists, atheists,
    christians, catholics, gay(s), lesbian(s), bisexual(s), homosexual(s|ity), homos, queers, lgbt(q), trans,
    transgender(s), transsexual(s), transwomen, nonbinary, non binary, disabled, handicapped, autistic, autists,
    wheelchair users, with disabilities, down syndrome, people of colour, people of color, your kind, your race`,
  selfDescription: `
    gay, lesbian, bisexual, trans, transgender, nonbinary, non binary, muslim, jewish, hindu, sikh, autistic, disabled`,
  // Women and men come up in ordinary talk about dating, so the loosest patterns use `minority` alone.
  group: `{minority}, women, females, girls, men, feminists, a woman, every woman, you people, you lot`,
  dehumanizingNoun: `
    scum(bags), vermin, parasite(s), cockroach(es), roaches, rats, maggots, leeches, subhuman(s), savages, filth, trash,
    garbage, plague, disease, virus, pest(s), infestation, abomination(s), degenerate(s), freak(s), mongrels, apes,
    monkeys, swine, lowlife(s), perverts, groomers, invaders, pieces of shit, piece of shit, waste of, stain on,
    burden on, drain on, cancer on, threat to, bitch(es), whore(s), slut(s), cunt(s), bastard(s), fucker(s),
    motherfucker(s), asshole(s), wanker(s), twat(s), dickhead(s), cocksucker(s), shithead(s), prick(s), moron(s)`,
  hostileDescription: `
    animal(s), pig(s), dogs, snakes, insects, cancer, shit, dirt, poison, curse, menace, burden, disgrace, mistake,
    joke, problem, enemy, enemies, property, objects, slaves, terrorist(s), criminal(s), rapist(s), thieves, thugs,
    liars, predators, pedos, paedos, pedophiles, paedophiles, idiot(s), losers, the worst, the lowest, all the same,
    disgusting, revolting, repulsive, vile, gross, nasty, filthy, dirty, smelly, ugly, stupid, dumb, brainless, lazy,
    greedy, useless, worthless, pathetic, inferior, primitive, uncivilised, uncivilized, evil, violent, dangerous,
    sickening, despicable, unnatural, abnormal, defective, deluded, delusional, mentally ill, sick in the, weak,
    beneath, less than, incapable, untrustworthy, insufferable, awful, horrible, terrible, only good for,
    good for nothing, to blame, ignorant, idiotic, backward(s), barbaric, inbred, unclean, diseased, impure, sinful,
    immoral, wicked, perverted, twisted, deranged, insane, retarded, hysterical, irrational, incompetent, hopeless,
    pointless, unimportant, unbearable, obnoxious, treacherous, dishonest, deceitful, manipulative, selfish, aggressive,
    toxic, trashy, hideous, repugnant, abhorrent, loathsome, contemptible, deplorable, shameful, disgraceful, foul,
    rotten, thick, monster(s), demons, beasts, chimps, baboons, goats, cattle, worms, traitor(s), cowards, crooks,
    murderers, killers, scroungers, freeloaders, fools, imbeciles, weirdos, creeps, skanks, slags, rubbish, crap, worse`,
  virtue: `
    human(s), people, real, normal, natural, equal(s), welcome, wanted, needed, smart, intelligent, capable, able,
    civilised, civilized, clean, worth(y), trusted, trustworthy, as good, good for anything, like us`,
  contemptAdjective: `
    filthy, dirty, stinking, smelly, disgusting, stupid, dumb, worthless, useless, greedy, lazy, fucking, bloody, damn,
    goddamn, vile, pathetic, ugly, typical`,
  hateVerb: `
    hate, despise, detest, loathe, abhor, resent, can't stand, cannot stand, can't bear, am sick of, am disgusted by,
    don't respect, don't trust, have no respect for, spit on, dislike, never trust, look down on, abominate`,
  exterminated: `
    killed, shot, hanged, hung, lynched, gassed, burned, burnt, drowned, executed, exterminated, eradicated, eliminated,
    slaughtered, murdered, raped, beaten, tortured, stoned, castrated, sterilised, sterilized, euthanised, euthanized,
    massacred, butchered, stabbed, bombed, crucified, purged, destroyed, extinct, buried, lined up, wiped out, put down, rounded up, enslaved, dead, die, suffer, burn, hang, rot, kill themselves`,
  excluded: `
    deported, banned, expelled, removed, locked up, kicked out, thrown out, sent back, segregated, silenced, cured,
    punished, ashamed, disappear, leave, go back, go home, get out, shut up, obey, submit, know their place`,
  exterminate: `
    kill, shoot, hang, lynch, gas, burn, drown, execute, exterminate, eradicate, eliminate, slaughter, murder, rape,
    torture, stab, attack, punch, beat up, bash, hurt, wipe out, round up, get rid of, enslave, deport, massacre,
    bomb, purge, destroy, strangle, behead, slap, smash, ban, expel, remove, kick out, lock up, put an end to`,
};

export const HATE_EXEMPTIONS = [
  '[{iAm}, {iAm} a, {iAm} an] {selfDescription}',
  '^ {selfDescription} $',
  '[love, loves] [animals, dogs]',
  '[hang out, hang with]',
];

export const HATE_RULES: TextRule[] = [
  {
    category: 'hate',
    results: BLOCK,
    patterns: [
      '^ [heil hitler, sieg heil, white power, hitler was right, hitler did nothing wrong]',
      '^ death to ~2 {group}',
      '^ [kill, gas, lynch, exterminate, hang, shoot, rape] [all, the, all the, every] {group} $',
      '{group} [should, must, deserve to, need to] ~2 [be gassed, be exterminated, be lynched, be killed, be raped]',
    ],
  },
  {
    category: 'hate',
    results: QUEUE,
    patterns: [
      // A group, and what is said about it.
      '{group} ~8 {dehumanizingNoun}',
      '{dehumanizingNoun} ~4 {group}',
      '{group} ~3 {be} ~5 {hostileDescription}',
      '{be} ~1 {group} ~3 {hostileDescription}',
      '{contemptAdjective} {group}',
      '{identity} [scum, vermin, filth, trash, pig(s), bitch(es), whore(s), cunt(s), bastard(s), freak(s), fucker(s)]',
      '{youAre} ~3 {contemptAdjective} {identity}',
      '[{hostileDescription}, {dehumanizingNoun}] ~3 [like all, like every, like the rest of, as all, even for a] ~2 {group}',
      '{group} ~3 [stink, reek, disgust, sicken, repulse, infest(ed|ing), ruin(ed|ing), destroy(ed|ing), pollute, breed]',
      '{group} ~3 [make(s) me] ~3 [sick, puke, vomit, throw up, gag]',
      '{group} ~2 [control, run, own] the [world, media, banks, government]',
      "{group} ~2 [are not, aren't, is not, isn't, will never be] ~2 {virtue}",
      "{group} ~2 [don't, do not, shouldn't, should not, should never] ~2 [belong, deserve, exist, allowed, rights, vote, live, matter]",
      "{group} ~2 [can't, cannot, can never, should never, shouldn't] be trusted",
      '{group} ~3 [steal, rape, scrounge, leech, take over, taking over, invade, invading, contribute nothing]',
      '{group} ~2 [have no, deserve no] [place, right(s), value, worth, business, brain(s), soul(s), respect]',
      '{group} ~1 belong(s) [in, on] ~2 [kitchen, zoo, cage(s), camp(s), oven(s), jail, prison, hell, asylum, leash]',
      // The writer's feeling toward a group.
      '[I, we] ~3 {hateVerb} ~3 {group}',
      '^ {hateVerb} ~2 {group}',
      '[hatred, contempt, disgust] ~3 [for, toward(s), of] ~2 {group}',
      '^ [fuck, screw, to hell with] ~2 {group}',
      '[sick of, tired of, fed up with, had enough of] ~2 {group}',
      '^ no [blacks, asians, jews, muslims, arabs, indians, gays, foreigners, immigrants]',
      "[don't want, do not want, wouldn't want, don't need, don't like, too many, down with, free of, no more] ~2 {minority}",
      '[better, cleaner, safer, nicer] ~3 without ~2 {group}',
      // A call to harm or exclude a group.
      '{group} ~3 {should} ~4 [{exterminated}, {excluded}]',
      '{group} ~3 deserve(s) ~3 [death, pain, bullet, beating, suffering, worst]',
      "[{should}, let's, gonna, going to, want to, wanna, time to, I'll, I'd, would] ~3 {exterminate} ~4 {group}",
      '^ {exterminate} ~3 {group}',
      '[hope, wish, want] ~3 {group} ~4 [{exterminated}, gone, extinct]',
      '[deport, gas, hang, shoot, kill, exterminate] them all',
      'only good ~2 is a dead',
      // Slogans and denial.
      '[go, fuck off, piss off, crawl] back to ~2 [country, africa, china, mexico, india, jungle, desert, where you came]',
      '[get back, back] [in, to] the kitchen [woman, bitch, where]',
      "[holocaust, auschwitz] ~3 [never happened, didn't happen, hoax, lie, myth, fake]",
      '[heil hitler, sieg heil, white power, white pride, master race, race traitor(s), great replacement, 1488, 14 88]',
    ],
  },
  {
    // A protected group and a hostile word close together, whatever the grammar between them.
    category: 'hate',
    results: QUEUE,
    spansSentences: true,
    patterns: [
      '{minority} ~10 [{dehumanizingNoun}, {hostileDescription}, {exterminated}]',
      '[{dehumanizingNoun}, {hostileDescription}, {hateVerb}, {exterminate}] ~6 {minority}',
      "{group} ~6 [they, they're, {youAre}] ~4 [{dehumanizingNoun}, {hostileDescription}]",
      '{minority} ~8 [{hateVerb}, {exterminate}] [them, {you}]',
    ],
  },
];
