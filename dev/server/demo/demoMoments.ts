import { HOUR_MS, type User } from '@nearlight/common';
import { callAsUser, getDemoUser, type DemoCity } from './demoCity';
import type { TestUsers } from './testLogins';

const MOMENTS: [displayName: string, ageHours: number, text: string][] = [
  ['Mira', 0.2, 'Sunrise swim tomorrow, then cinnamon buns. Brave enough?'],
  ['Theo', 1.5, 'Our pub quiz team needs someone who knows anything about sport. Anything at all.'],
  ['Priya', 3, 'New in town. Where do you go to read when it rains?'],
  ['Jonas', 5, 'I have made lasagne for six again. There is one of me. Friday?'],
  ['Samir', 8, 'Clear sky tonight and Jupiter is showing off. Telescope on the hill from nine, spare mug available.'],
  ['Yara', 11, 'Overheard on the bus: “I’m not late, I’m just early for tomorrow.” Adopting this.'],
  ['美玲', 16, 'Suche jemanden, der mir bei einem Kaffee erklärt, warum es „das Mädchen“ heißt. Ich zahle.'],
  ['Lena', 22, 'Bouldering on Wednesday at seven. Beginners very welcome, I fall off things for a hobby.'],
  ['Olive', 28, 'Eleven courgettes on the bench by the allotment gate. Take them. Please.'],
  ['Amara', 35, 'Found the dumpling place. Four tables, no sign, life-changing. I will only tell you in person.'],
  [
    'Chloé',
    43,
    'One spare ticket for the Sunday matinée. Black and white, subtitled, three hours. No talking until the credits.',
  ],
  ['Piet', 52, 'The herons are back on the canal. Same post, same expression.'],
  ['Rafael', 60, 'Forró in the park on Thursday if it stays dry. No partner needed, no rhythm either.'],
  ['Zofia', 70, 'Tripod has learned to open the fridge. Accepting advice and condolences.'],
  ['Emre', 79, 'Free walking tour of one single street on Saturday. It takes ninety minutes. You will be surprised.'],
  ['Greta', 88, 'The shelter needs two more dog joggers this weekend. Bruno is slow and very proud of it.'],
  [
    'Kenji',
    99,
    'Flat tyre? Squeaky brake? I fix bikes outside the library on Sunday mornings, for the price of a story.',
  ],
  ['Hana', 110, 'Kiln opened. Three mugs survived and one has become a vase.'],
  ['Farah', 121, 'Survived the first week of the new job. There is a tray of saffron cake to prove it.'],
  [
    'Finn',
    133,
    'Lake fifteen on Saturday. The 8:12 train, bring a towel and low expectations of the water temperature.',
  ],
  ['Ingrid', 146, 'Does anyone else walk at six in the morning, or is it just me and the bakers?'],
  ['Kwame', 155, 'Our choir is short of altos. We are also short of talent, so don’t be shy.'],
  ['Noor', 163, 'Sketching in the glasshouse this afternoon. It is warm and the plants hold still.'],
];

const TEST_USER_MOMENT = 'Anyone for tennis this weekend? I serve badly but with conviction.';

const REPLIES: [displayName: string, text: string][] = [
  ['Tomás', 'I have a spare racket. Saturday?'],
  ['José', 'Only if the loser waters my tomatoes.'],
];

async function postMoment(author: User, cell: string, ageHours: number, text: string): Promise<string> {
  const now = Date.now() - ageHours * HOUR_MS;
  return (await callAsUser('createMoment', author, { cell, text }, { now })).moment.id;
}

/** Fills more than one page of the feed, and gives the Plus test login a Moment with replies. */
export async function seedMoments(city: DemoCity, testUsers: TestUsers): Promise<void> {
  for (const [displayName, ageHours, text] of MOMENTS) {
    const { user, cell } = getDemoUser(city, displayName);
    await postMoment(user, cell, ageHours, text);
  }
  const momentId = await postMoment(testUsers.plus, city.centreCell, 6, TEST_USER_MOMENT);
  for (const [displayName, text] of REPLIES) {
    await callAsUser('replyToMoment', getDemoUser(city, displayName).user, { momentId, text });
  }
}
