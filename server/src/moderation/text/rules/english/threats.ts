import { BLOCK, QUEUE } from '../../results';
import type { TextRule } from '../../types';

export const THREAT_TERMS = {
  ownIntent: `
    I'll, I will, we will, {iAm} going to, {iAm} gonna, we are going to, we are gonna, imma, ima, {iAm} coming to,
    {iAm} about to`,
  // The subject of a bare "gonna" need not be the writer: "this hill is gonna kill you".
  intent: `{ownIntent}, gonna`,
  desire: `I want to, I wanna, I'd love to, I would love to, I could, I should, someone should, somebody should`,
  lethalAct: `murder, rape, stab, strangle, behead, mutilate, butcher, torture, slaughter, lynch, dismember, execute`,
  violentAct: `hurt, harm, punch, drown, burn, poison, kidnap, drug, cripple, gut, end, bury, hunt, suffocate, assault`,
  // Words after "kill you" that make it a figure of speech.
  figurativeComplement: `
    a, an, some, the, my, over, at, in, on the, next round, with kindness, with love, if you spoil,
    lol, haha, lmao, jk, off, up`,
  bodyPart: `face, head, skull, neck, throat, teeth, jaw, nose, leg(s), arm(s), bone(s), fingers, eyes, kneecaps, guts`,
  relative: `family, kid(s), children, mother, mom, mum, sister, daughter, son, dog, cat`,
  suicideAct: `
    kill {yourself}, hang {yourself}, neck {yourself}, off {yourself}, shoot {yourself}, drown {yourself},
    end {your} life, slit {your} wrists, commit suicide, drink bleach, unalive {yourself}`,
  intimateMedia: `nudes, pics, photos, pictures, video(s), screenshots`,
};

export const THREAT_RULES: TextRule[] = [
  {
    category: 'threat',
    results: BLOCK,
    patterns: [
      '{ownIntent} ~4 [kill, {lethalAct}] [{you}, {your} {relative}] ![{figurativeComplement}]',
      '{ownIntent} ~4 shoot [{you}, {your} {relative}] $',
      '{ownIntent} ~4 shoot [{you}, {your} {relative}] [dead, if, unless, and {your}]',
      '{intent} ~4 rape [{you}, her]',
      '{intent} ~3 [slit, cut, slash] {your} throat',
      '{intent} ~3 beat {you} [to death, senseless, bloody, to a pulp]',
      '{you} ~2 [deserve to, should, need to] [be, get] [raped, murdered, killed, stabbed, tortured, lynched]',
    ],
  },
  {
    category: 'threat',
    results: QUEUE,
    patterns: [
      '[{intent}, {desire}] ~4 [kill, {lethalAct}, {violentAct}] [{you}, {your} {relative}] ![a, an, some, at]',
      '{intent} ~4 [kill, {lethalAct}] {you} at [night, home, work, {your}]',
      '{intent} ~4 shoot [{you}, {your} {relative}] ![a, an, some, the, my, over, that, it, guys]',
      '[{intent}, {desire}] ~4 [{lethalAct}, kill, shoot] [him, her, them, everyone, everybody, people, my ex] ![a, an]',
      '[{intent}, {desire}] ~3 [break, smash, bash, crack, snap, crush, kick, punch, rip, knock] ~3 {your} ~1 {bodyPart}',
      '[{intent}, {desire}] ~3 [beat, fuck, cut, mess] {you} up',
      '[{intent}, {desire}] ~3 [beat, kick] the ~1 [shit, crap, hell] out of {you}',
      '{intent} ~3 make {you} [suffer, bleed, pay for this, regret, disappear, sorry]',
      '{intent} ~3 make {your} life ~2 hell',
      '{intent} ~3 [ruin, destroy] {your} life',
      '{intent} ~3 [track, hunt] {you} down',
      '{intent} ~3 find [{you} and, out where {you} live, where {you} live]',
      '{intent} ~3 put {you} [in, into] ~1 [hospital, ground, grave, coma, wheelchair, body bag]',
      '{intent} ~3 [burn, torch, bomb, shoot up, blow up] ~2 [house, home, car, flat, school, office, mall, church, mosque]',
      '^ [going to, gonna] [shoot up, blow up, bomb]',
      '[bullet, knife, acid] [in, into, through, on] {your} ~1 [{bodyPart}, back, chest]',
      'I know where [{you}, {your} {relative}] [live(s), work(s), sleep(s)]',
      '[watch {your} back, {your} days are numbered, sleep with one eye open, {your} life will end]',
      '{youAre} [dead meat, a dead man, a dead woman, going to die, gonna die] ![laughing, when, of]',
      '{youAre} dead $',
      "[{you} will, you'll, {youAre} going to, {youAre} gonna] ~1 [regret this, regret ignoring, pay for this, suffer]",
      "[{you} will, you'll] ~1 [die, be dead, bleed] ![laughing, when, of]",
      '[hope, wish] {you} ~3 [die(d), dead, rot, burn, suffer, choke, cancer, raped, killed, murdered, run over]',
      '{you} ~2 [deserve(s), should] ~3 [die, death, dead, suffer, beaten, shot, hanged, bullet, beating]',
      "[never, won't] find {your} body",
      // Sextortion.
      '[{intent}, or I, or else] ~3 [leak, expose, post, publish, share, send] ~1 {your} ~1 nudes',
      '[or, unless, otherwise] ~4 [leak, expose, post, publish, share, send] ~6 [{your} {relative}, {your} boss, everyone]',
      '{intent} ~2 [leak, expose] ~2 [{intimateMedia}, {you}]',
    ],
  },
  {
    category: 'selfHarm',
    results: BLOCK,
    patterns: [
      '^ [kys, {suicideAct}]',
      "[go, should, just, please, pls, and, why don't {you}, hope {you}] ~1 [kys, {suicideAct}] ![over, with, at, for, trying, in the foot]",
    ],
  },
  {
    category: 'selfHarm',
    results: QUEUE,
    patterns: [
      'kys',
      '[go, just, please] die ![down, out, laughing, of, from, hard]',
      '^ [die, drop dead] [{you}, already, in a fire]',
      '[go, {you} should, just, and] ~1 [jump off a, jump in front of a, cut {yourself}, end it all, starve {yourself}] ![some]',
      '[nobody, no one] ~2 [miss {you}, care if {you} died]',
      '[world, everyone] ~3 better ~2 [without {you}, if {you} died, if {you} were dead]',
      '{youAre} better off dead',
      '{you} ~2 [never have been born, have been aborted]',
    ],
  },
];
