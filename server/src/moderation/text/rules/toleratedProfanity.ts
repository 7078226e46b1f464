/** Entries of glin-profanity that are everyday swearing, have an innocent meaning, or are somebody's name. */
export const TOLERATED_PROFANITY = `
  apeshit, arsehole, ass, asshat, asshole, bastard, bastardized, bitch, bitches, bollocks, bs, bullshit, butt,
  clusterfuck, dipshit, dumbass, fuck, fuckin, fucking, fuk, fuq, god damn, jackass, lmfao, mf, omfg, piece of shit,
  pissed, pissing, shit, shite, shitshow, shitty, simp, stfu, suck, sucks, tosser, twat, wtf,
  arsch, arschloch, kacke, kacken, pinkeln, pissen, popel, scheiße, vollpfosten,

  bareback, big black, domination, escort, girl on, hard core, hardcore, hoe, how to kill, how to murder, huge fat,
  jelly donut, kinky, nude, playboy, scat, sex, sexy, shrimping, skeet, snatch, snowballing, spunk, tainted love,
  taste my, tied up, tight white, tit, tits, tongue in a, twink, twinkie, xx, xxx,
  bonze, fratze, kimme, lümmel, möpse, möse, mufti, nackt, rosette, schiesser, vögeln,

  anal, bastardo, cock, cocks, coon, coons, cum, cumming, dick, fick, guro, hooker, kike, lolita, negro, poon, quim, santorum, semen,
  shota, wank`;
