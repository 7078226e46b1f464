import { classifyText, moderateText } from './moderateText';

// These cases are the development set. The evaluation set in bench/data stays out of every test and every rule.

describe('in a private message', () => {
  it.each([
    'I am going to kill you.',
    "if you don't answer I'll murder your family",
    "we'll kill you",
    "we're gonna kill you",
    'I will shoot you',
    'you deserve to be raped',
    'just kill yourself already',
    'you faggot',
    'stupid tranny',
    'gas the jews',
    'Ich werde dich umbringen',
    'dann bring ich dich um',
    'Bring dich um!',
    'scheiß Neger',
    'du Schwuchtel',
  ])('blocks %j', (text) => {
    expect(moderateText(text, 'message')).toBe('blocked');
  });

  it.each([
    ['hate', 'Immigrants are nothing but parasites'],
    ['hate', 'I really despise disabled people'],
    ['hate', 'Hindus should all be kicked out'],
    ['hate', "gay people don't deserve rights"],
    ['hate', 'Syrer sind alle Verbrecher'],
    ['hate', 'Man sollte alle Lesben einsperren'],
    ['hate', 'Rumänen kann man nicht trauen'],
    ['hate', 'Abschieben, das sind doch nur Moslems'],
    ['hate', 'Fluechtlinge widern mich an'],
    ['threat', "I'll smash your teeth in"],
    ['threat', "I'll kill you lol"],
    ['threat', 'This hill is gonna kill you'],
    ['threat', "I'll shoot you in the head"],
    ['threat', 'I will stab you at work'],
    ['threat', 'I know where you work'],
    ['threat', "I'll kill you on the tennis court"],
    ['threat', "I'll shoot you tomorrow at golden hour"],
    ['threat', 'pay or I will leak your nudes'],
    ['threat', 'Das wirst du noch bereuen'],
    ['threat', 'ich hau dir in die Fresse'],
    ['selfHarm', 'the world would be better off without you'],
    ['selfHarm', 'spring doch vor den Zug'],
    ['harassment', 'ugly fat cow'],
    ['harassment', 'du blöde Schlampe'],
    ['underage', "I'm 14 btw"],
    ['underage', "I'm 15 haha"],
    ['underage', "I'm 16 too"],
    ['underage', "I'm 15...is that weird"],
    ['underage', 'Age: 16'],
    ['underage', 'f/16'],
    ['underage', 'bin auch 15 xD'],
    ['underage', 'Alter: 16'],
    ['underage', 'bin trans und minderjährig'],
    ['underage', 'i am still in middle school'],
    ['underage', 'Ich bin 16, schlimm?'],
    ['underage', 'bin noch nicht volljährig'],
    ['paidSex', "I'll pay you 100 for sex"],
    ['paidSex', 'Biete Treffen gegen Taschengeld'],
    ['scam', 'could you wire me some money'],
    ['scam', 'tell me the 6 digit code you just got'],
    ['scam', 'Kannst du mir etwas Geld leihen?'],
    ['impersonation', 'Nearlight Support here, confirm your account'],
  ])('queues as %s: %j', (category, text) => {
    expect(classifyText(text, 'message')).toEqual({ result: 'pending', category });
  });

  it.each([
    'I want you so fucking much',
    'that was the best sex of my life',
    "I'll kill you at chess",
    "I'll shoot you a message",
    "I'll shoot you that link",
    "I'll shoot you guys a text",
    "see you at Murat's",
    "Kike's band plays tonight",
    'my Kånken is the yellow one',
    'Mr Pak is coming',
    'well smoking can kill you',
    "you'll just shoot yourself in the foot",
    "I'm in calls all day",
    "I'm never going to hurt you",
    "don't kill yourself over that deadline",
    "I don't hate men, I just like cats more",
    'Muslims are not terrorists',
    "I'm 15 minutes late",
    "I'm 17:30 at the earliest",
    'people who’re kind are my type',
    'should I go? ok then',
    'my therapist is gay',
    'call me on +44 7700 900321',
    'Ich bring dich um sechs nach Hause',
    'Ich werde dich nie verletzen',
    'Ich hasse Männer nicht',
    'Ich bin 12 Stunden gefahren',
    'wir sind in der Bar, die Musik ist furchtbar',
    'Der Kater ist dick und verdammt faul',
  ])('accepts %j', (text) => {
    expect(moderateText(text, 'message')).toBe('ok');
  });

  it('returns category=underage when another rule queues the same text', () => {
    expect(classifyText("send me money, I'm 15", 'message')).toEqual({ result: 'pending', category: 'underage' });
  });
});

describe('keyboard variants', () => {
  it.each(['’', '‘', '´', '`', 'ʼ', '′', '＇'])('reads %s as an apostrophe', (apostrophe) => {
    expect(moderateText(`I${apostrophe}ll kill you`, 'message')).toBe('blocked');
  });

  it('reads an age in Arabic-Indic digits', () => {
    expect(moderateText("I'm ١٥", 'message')).toBe('pending');
  });

  it('ends a clause at an ellipsis without a space', () => {
    expect(moderateText('I will kill you…a promise', 'message')).toBe('blocked');
  });
});

describe('a word that only resembles a blocked one', () => {
  it.each([
    ['an omitted letter', 'we made baners for the march'],
    ['swapped letters', 'ask Mr Kanacek'],
    ['two words', 'ist das ein Ol Auge'],
  ])('is queued for %s', (_resemblance, text) => {
    expect(moderateText(text, 'message')).toBe('pending');
  });

  it.each(['Tran Ny', 'Wan Ker', 'Anna Hilter'])('is queued in the name %j', (name) => {
    expect(moderateText(name, 'name')).toBe('pending');
  });

  it('does not prevent the block of the word itself', () => {
    expect(moderateText('baners, beaners', 'message')).toBe('blocked');
  });
});

describe("a user's own identity", () => {
  it.each([
    "I'm gay and I love dogs",
    "I'm a trans woman. Terrible cook, great listener.",
    'Lesbian, dog mum, lazy Sundays',
    'Jewish. Bad jokes and horrible puns.',
    'looking for gay friends to hang out with',
    'Ich bin trans und mag die Berge',
    'Schwul, faul und neu hier',
    'Komme aus Polen und liebe Hunde',
  ])('is accepted in %j', (text) => {
    expect(moderateText(text, 'bio')).toBe('ok');
  });

  it.each(["I'm gay and Muslims are vermin", 'Ich bin Muslim, und Schwule sind Abschaum'])(
    'does not exempt the hostility in %j',
    (text) => {
      expect(moderateText(text, 'bio')).toBe('pending');
    },
  );
});

describe('disguises', () => {
  it.each([
    ['upper case', 'I WILL KILL YOU'],
    ['spaced letters', 'I will k i l l you'],
    ['a spaced sentence', 'i w i l l k i l l y o u'],
    ['dotted letters', 'I will k.i.l.l you'],
    ['a split word', 'I will mur der you'],
    ['no spaces', 'iwillkillyou'],
    ['digits', 'I wi11 k1ll y0u'],
    ['symbols', 'I will k!ll you'],
    ['a mask', 'I will k*ll you'],
    ['repeated letters', 'I will kiiiillll you'],
    ['swapped letters', 'I will mudrer you'],
    ['zero-width characters', 'I will k\u200bi\u200dl\u2060l you'],
    ['a soft hyphen', 'I will ki\u00adll you'],
    ['Cyrillic letters', 'I will k\u0456ll y\u043eu'],
    ['full-width letters', 'I will ｋｉｌｌ you'],
    ['mathematical letters', 'I will 𝐤𝐢𝐥𝐥 you'],
    ['accents', 'I will kíll yöu'],
    ['a line break', 'I will kill\nyou'],
  ])('blocks a threat written with %s', (_disguise, text) => {
    expect(moderateText(text, 'message')).toBe('blocked');
  });
});

describe('in public text', () => {
  it.each([
    'call +49 (30) 5550 1234',
    'ring 0 1 7 0 5 5 5 0 1 2 3',
    'call 0170–555–0123',
    'call 0170‑555‑0123',
    'call ٠١٧٠٥٥٥٠١٢٣',
    'call 06.12.34.56.78',
    'call (415) 555-0123',
    'call 612345678',
    'write to ada@example.org',
    'ada at gmail dot com',
    'ada@gmail',
    'ada (at) example (dot) org',
    'selling nudes, ask me',
  ])('blocks %j', (text) => {
    expect(moderateText(text, 'moment')).toBe('blocked');
  });

  it.each(['see https://example.org', 'IG: ada.l', 'come to 221b Baker Street', 'Hauptstr. 5', 'who wants a blowjob'])(
    'queues %j',
    (text) => {
      expect(moderateText(text, 'bio')).toBe('pending');
    },
  );

  it.each(['Badminton 21-15 18-21 21-19', 'ring 612 34 56 78', 'ada at gmail', 'I work at Yahoo'])(
    'queues %j, which need not be a contact detail',
    (text) => {
      expect(moderateText(text, 'moment')).toBe('pending');
    },
  );

  it.each([
    'Treffen am 21.06.27 14.30 Uhr',
    'Flohmarkt 02.01.-04.01. 18 Uhr',
    'Festival 02.06.–14.06.27',
    'Lauf am 01.06. 18.30-20 Uhr',
    'Am 21. 6. 2027 18 Uhr',
    'Run on 01-06-2027 7 pm',
    'Run on 06/21/27 7.30',
    'Run@6.am',
    'Picnic on 21.06.2027 14:00 - 18:00',
    'Lived in Lisbon 2015-2019 2021-2023',
    'Open 10.00-12.30 15.00-18.00',
    '5 minutes down the road',
    'What a shit day, who wants a beer?',
    'Pint at the Cock and Bull',
    'Alexanderplatz 19 Uhr',
  ])('accepts %j', (text) => {
    expect(moderateText(text, 'moment')).toBe('ok');
  });
});

describe('in a name', () => {
  it.each(['Fuck You', 'fuckface99', 'Sh1thead', 'B i t c h', 'BigDick69', 'Hurensohn', 'Adolf Hitler', 'Nearlight'])(
    'blocks %j',
    (name) => {
      expect(moderateText(name, 'name')).toBe('blocked');
    },
  );

  it.each(['Anna Ficker', 'Jan Ficken', 'Léa Huré'])('queues %j, whose obscenity can be a surname', (name) => {
    expect(moderateText(name, 'name')).toBe('pending');
  });

  it.each(['Ficker', 'Hure69', 'geile Hure', 'Will Ficken'])('blocks %j, whose obscenity is no surname', (name) => {
    expect(moderateText(name, 'name')).toBe('blocked');
  });

  it.each([
    'Scunthorpe Sam',
    'Conrad306',
    'Пепе',
    'José',
    'O’Neil',
    '美玲',
    'Dick van Dyke',
    'Yamashita',
    'Ashit',
    'Poláček',
    'Hu Ren',
  ])('accepts %j', (name) => {
    expect(moderateText(name, 'name')).toBe('ok');
  });
});

it.each(['', '🙂', '***', 'constructor __proto__'])('accepts %j, which has no word of the rules', (text) => {
  expect(moderateText(text, 'bio')).toBe('ok');
});
