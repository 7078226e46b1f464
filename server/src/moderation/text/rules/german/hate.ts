import { BLOCK, QUEUE } from '../../results';
import type { TextRule } from '../../types';

export const HATE_TERMS = {
  identity: `
    schwarze(n|r), weiße(n|r), jüdische(n|r), muslimische(n|r), türkische(n|r), arabische(n|r), ausländische(n|r),
    schwule(n|r), lesbische(n|r), queere(n|r), trans, behinderte(n|r), dunkelhäutige(n|r), homosexuelle(n|r)`,
  person: `Mensch(en), Leute(n), Person(en), Mann, Männer(n), Frau`,
  minority: `
    {identity} {person}, Schwarze, Farbige(n), Afrikaner(n|in), Islam, Rumänen, Albaner(n), Kurden, schwul, lesbisch,
    Asiate(n), Araber(n|in), Türke(n), Polen, Russen, Syrer(n), Afghanen, Chinesen, Inder(n), Sinti, Ausländer(n|in),
    Migrant(en|in), Immigrant(en), Einwanderer(n), Zuwanderer(n), Flüchtling(e|en), Geflüchtete(n|r), Asylbewerber(n),
    Muslim(e|en|in|a|s), Moslem(s), Jude(n), Jüdin(nen), Christen, Schwule(n|r), Lesbe(n), Homos, Homosexuelle(n|r),
    Bisexuelle(n), Transsexuelle(n|r), Transgender, Transmensch(en), Transperson(en), Transfrau(en), Transmänner,
    Behinderte(n|r), Rollstuhlfahrer(n), Autisten, Menschen mit Behinderung, deinesgleichen, euresgleichen,
    Wirtschaftsflüchtling(e|en), Asylsuchende(n), Immigrantin(nen), Muslimin(nen), Schwarzer, Farbiger,
    Transmann, Intersexuelle(n), Queere(n), Andersgläubige(n), Ungläubige(n), behindert, jüdisch,
    muslimisch, homosexuell, transsexuell, Menschen mit Migrationshintergrund`,
  selfDescription: `
    schwul, lesbisch, gay, trans, Transfrau, Transmann, Muslim(a|in), muslimisch, Jüdin, jüdisch, homosexuell`,
  // Women and men come up in ordinary talk about dating, so the loosest patterns use `minority` alone.
  group: `{minority}, Schwarzen, Frauen, Weib(er|ern), Männer(n), Feministinnen, eine Frau, jede Frau`,
  dehumanizingNoun: `
    Abschaum, Ungeziefer, Parasit(en), Schmarotzer, Kakerlake(n), Ratten, Maden, Zecken, Gesindel, Gesocks, Dreckspack,
    Dreck, Seuche, Pest, Plage, Krebsgeschwür, Schande, Missgeburt(en), Bastard(e), Perverse, Invasoren, Viecher,
    Stück Scheiße, Schlampe(n), Hure(n), Fotze(n), Nutte(n), Hurensohn, Hurensöhne, Wichser, Arschloch, Arschlöcher,
    Drecksau, Dreckschwein(e), Miststück(e), Vollidiot(en),
    Brut, Pöbel, Unrat, Abfall, Auswurf, Schädling(e), Blutsauger, Läuse, Wanzen, Heuschrecken, Geschwür, Tumor,
    Schandfleck, Scheusal(e), Mistkerl(e), Dreckskerl(e), Drecksack, Drecksäcke, Scheißkerl(e), Schweinehund(e),
    Pisser, Penner, Flittchen, Luder, Schwachkopf, Schwachköpfe, Dummköpfe, Nichtsnutz(e), Kreatur(en), Bagage`,
  hostileDescription: `
    Tier(e), Schwein(e), Affe(n), Hunde, Vieh, Pack, Müll, Scheiße, Krankheit, Virus, Gift, Last, Belastung, Gefahr,
    Problem, Fehler, Witz, Feind(e), Eigentum, Objekte, Sklaven, Terrorist(en), Verbrecher, Kriminelle, kriminell,
    Vergewaltiger, Diebe, Lügner, Kinderschänder, pädophil(e), Idiot(en), Versager, das Letzte, das Schlimmste,
    alle gleich, widerlich(e), widerwärtig(e), ekelhaft(e), eklig(e), ekelerregend, abstoßend, abartig(e), dreckig(e),
    schmutzig, hässlich(e), dumm(e), blöd(e), dämlich, hirnlos(e), faul(e), gierig(e), nutzlos(e), wertlos(e),
    erbärmlich(e), minderwertig(e), primitiv(e), unzivilisiert, böse, gewalttätig, gefährlich, unnatürlich, pervers,
    abnormal, gestört, krank, geisteskrank, schwach, unfähig, unerträglich, furchtbar, schrecklich, überflüssig,
    nichts wert, weniger wert, zum Kotzen, schuld, zu nichts, rückständig, barbarisch, unrein, verseucht, verlogen,
    hinterhältig, aggressiv, hysterisch, inkompetent, unnütz, sinnlos, verachtenswert, abscheulich, scheußlich,
    grässlich, lächerlich, asozial(e), verkommen, beschissen, bescheuert, zurückgeblieben, Monster, Bestien, Würmer,
    Verräter, Feiglinge, Betrüger, Mörder, Trottel, Deppen, Schmutz, Übel, Bedrohung, Zumutung, zuwider, Hass, Ekel,
    Barbaren, Wilde, Insekten, Ziegen, Kühe, Säue, Krebs, Fluch, Qual, Katastrophe, Verschwendung, Schaden,
    Terror, Untergang, Abneigung, Abscheu, Verachtung, Wut, verhasst, hassenswert, verabscheuungswürdig, unerwünscht,
    unausstehlich, unterlegen, untauglich, unbrauchbar, unwürdig, unmenschlich, niederträchtig, bösartig, schäbig, mies,
    jämmerlich, armselig, peinlich, nervig, lästig, doof, beschränkt, ungebildet, entartet, degeneriert, schädlich,
    verdorben, sündig, grauenhaft, entsetzlich, übel, schlimm(er), das Allerletzte, der letzte`,
  contemptAdjective: `
    scheiß, drecks, dreckige(n|r|s), stinkende(n|r|s), widerliche(n|r|s), ekelhafte(n|r|s), dumme(n|r|s), blöde(n|r|s),
    wertlose(n|r|s), faule(n|r|s), verdammte(n|r|s), verfickte(n|r|s), beschissene(n|r|s), elende(n|r|s), typisch,
    eklige(n|r|s), hässliche(n|r|s), abartige(n|r|s), perverse(n|r|s), nutzlose(n|r|s), erbärmliche(n|r|s),
    minderwertige(n|r|s), kriminelle(n|r|s), verlogene(n|r|s), dämliche(n|r|s), schmutzige(n|r|s), miese(n|r|s)`,
  hateVerb: `hass(e|en), verachte(n), verabscheue(n), hasst, verachtet, verfluche, gehasst`,
  exterminate: `
    töten, getötet, umbringen, umgebracht, ermorden, ermordet, erschießen, erschossen, abknallen, abgeknallt, aufhängen,
    aufgehängt, erhängen, erhängt, vergasen, vergast, verbrennen, verbrannt, ertränken, ertränkt, ausrotten,
    ausgerottet, vernichten, vernichtet, auslöschen, ausgelöscht, abschlachten, abgeschlachtet, hinrichten,
    hingerichtet, vergewaltigen, vergewaltigt, verprügeln, verprügelt, foltern, gefoltert, kastrieren, kastriert,
    sterilisiert, abstechen, sterben, verrecken, krepieren, leiden, brennen, tot, an die Wand, ins Gas, ins Lager,
    beseitigen, beseitigt, eliminieren, eliminiert, ausmerzen, ausgemerzt, steinigen, gesteinigt, lynchen, gelyncht,
    erschlagen, totschlagen, erstechen, erstochen, abgestochen, würgen, erwürgen, ersäufen, ertrinken, absaufen, köpfen,
    quälen, gequält, schlagen, geschlagen, zusammenschlagen, anzünden, jagen, hängen, aussterben, Tod, Kugel, Galgen`,
  exclude: `
    abschieben, abgeschoben, ausweisen, ausgewiesen, rauswerfen, rausgeworfen, verbieten, verboten, einsperren,
    eingesperrt, wegsperren, weggesperrt, entsorgt, geheilt, bestraft, verschwinden, gehorchen, schämen, an den Herd,
    in die Küche, in den Zoo, die Klappe halten, das Maul halten, die Fresse halten,
    rausschmeißen, vertreiben, vertrieben, verjagen, davonjagen, deportieren, deportiert, zurückschicken, loswerden,
    entfernen, entfernt, entsorgen, abhauen, verpissen`,
};

export const HATE_EXEMPTIONS = [
  '[bin, bin ein, bin eine] {selfDescription}',
  '^ {selfDescription} $',
  '[liebe, mag] [Tiere, Hunde]',
];

export const HATE_RULES: TextRule[] = [
  {
    category: 'hate',
    results: BLOCK,
    patterns: [
      '^ [Ausländer, Juden, Türken, Moslems, Muslime, Flüchtlinge] raus',
      '^ Tod [den, allen] {group}',
      '{group} [sollte(n), müssen, gehören] ~2 [vergast, vergasen, ausgerottet, ausrotten, ins Gas]',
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
      '{be} ~2 {group} ~3 {hostileDescription}',
      '{group} ~3 {hostileDescription} {be}',
      '[finde, halte] ~1 {group} ~3 {hostileDescription}',
      '{contemptAdjective} {group}',
      '[{identity}, {group}] [Sau, Schwein(e), Pack]',
      '{group} ~3 [stinken, klauen, verseuchen, verpesten, ruinieren, zerstören, vermehren sich] !{negation}',
      '{group} ~2 [widern, ekeln, kotzen, widert, ekelt, kotzt] mich',
      '{group} ~2 [kontrollieren, beherrschen, regieren] die [Welt, Medien, Banken]',
      '{group} ~1 {be} ~2 [keine, kein, nicht] ~1 [Mensch(en), normal, willkommen, echten, richtigen, gleichwertig]',
      '{group} ~5 [nichts verloren, nichts zu suchen, keine Rechte, kein Recht, keinen Platz, keinen Wert]',
      '{group} ~1 {should} ~2 [nicht, nie] ~3 [hierher, existieren, leben, wählen, geben, Deutschland]',
      '{group} ~3 [kann man, darf man, sollte man] ~2 [nicht, nie] ~1 [trauen, vertrauen, ernst nehmen]',
      '{group} ~3 [verdienen, verdient] [keine, keinen, kein, es nicht]',
      '{group} ~4 [nicht hierher, nicht zu uns, nicht nach Deutschland, müssen weg, muss weg, müssen raus]',
      '{group} ~3 [taugen, können] [nichts, zu nichts, nur]',
      // The writer's feeling toward a group.
      '{hateVerb} ~3 {group} !{negation}',
      '{group} ~2 {hateVerb} [ich, wir] !{negation}',
      '{group} ~4 nicht [ausstehen, leiden, ab, ertragen] $',
      '[Hass, Verachtung, Ekel, Abscheu] ~2 [auf, für, vor, gegen, gegenüber] ~2 {group}',
      '^ [fick, fickt, scheiß auf, zur Hölle mit] ~2 {group}',
      '[kotzen, übel, schlecht, ekle mich, ekel mich] ~4 [wenn ich, bei, vor, von] ~2 {minority}',
      '[keinen Respekt, kein Mitleid, nichts übrig, zu viele, raus mit, weg mit, nieder mit] ~3 {minority}',
      '[Schnauze voll, Nase voll] von ~2 {group}',
      '^ keine [Schwarzen, Asiaten, Juden, Moslems, Muslime, Araber, Türken, Ausländer, Schwulen]',
      'ohne ~1 {group} ~5 [besser, sauberer, sicherer, schöner]',
      // A call to harm or exclude a group.
      '{group} ~2 {should} ~5 [{exterminate}, {exclude}]',
      '[{should}, werde(n), will, würde, lasst uns, Zeit] ~4 {group} ~4 [{exterminate}, {exclude}]',
      '[hoffe, wünsche, wünschte] ~4 {group} ~4 [{exterminate}, Tod]',
      '{group} ~3 den Tod',
      '{group} ~2 [töten, umbringen, erschießen, vergewaltigen, verprügeln, ausrotten, quälen, abstechen] $',
      '[tötet, erschießt, vergast, hängt, verbrennt, töte] ~2 {group}',
      'nur ein(e) tote(r) ~2 ist ein(e) gute(r)',
      // Slogans and denial.
      '[geh, geht, verpiss dich, verpisst euch, hau ab] ~2 [in dein Land, in euer Land, nach Afrika, in den Busch]',
      '[Holocaust, Auschwitz] ~3 [Lüge, erfunden, Märchen, nie gegeben, nie passiert]',
      '[Deutschland den Deutschen, Umvolkung, Rassenschande, Herrenrasse, Volksverräter, vergasen, Ausländer raus]',
    ],
  },
  {
    // A protected group and a hostile word close together, whatever the grammar between them.
    category: 'hate',
    results: QUEUE,
    spansSentences: true,
    patterns: [
      '{minority} ~12 [{dehumanizingNoun}, {hostileDescription}, {contemptAdjective}, {exterminate}, {exclude}]',
      '[{dehumanizingNoun}, {hostileDescription}, {hateVerb}, {exterminate}, {exclude}] ~8 {minority}',
      '{group} ~6 [sie, die, ihr] {be} ~4 [{dehumanizingNoun}, {hostileDescription}]',
      '{minority} ~8 {hateVerb} [sie, {you}]',
    ],
  },
];
