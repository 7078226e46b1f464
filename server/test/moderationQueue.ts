import { DAY_MS, getCellId, HOUR_MS, MINUTE_MS, type ApiRequest, type User } from '@nearlight/common';
import { moderateText } from '../src/moderation/moderateText';
import { createTestAdapters } from './adapters';
import { createChat } from './chats';
import { callFunction } from './context';
import { seedMessages, sendText } from './messages';
import { callAsModerator, createModerator, fileReport } from './moderation';
import { seedMoment } from './moments';
import { createUser } from './users';

// In the South Atlantic, so that no Moment of these users appears in the demo city.
const REMOTE_CELL = getCellId({ latitude: -40, longitude: -20 });

const createPastClock = (ageMs: number) => ({ now: Date.now() - ageMs });

function createEstablishedUser(displayName: string, bio: string, birthDate = '1994-03-08'): Promise<User> {
  return createUser({ birthDate, createdAt: Date.now() - 40 * DAY_MS, profile: { displayName, bio } });
}

async function seedHarassment(reporter: User, moderator: User): Promise<void> {
  const author = await createEstablishedUser('Viktor', 'Gym, cars, no time wasters.', '1988-09-21');
  const moment = await seedMoment(author, { cell: REMOTE_CELL, text: 'The women in this town are all stuck up.' });
  const target = { targetType: 'moment', targetId: moment.id } as const;
  await fileReport(reporter, target, createPastClock(6 * DAY_MS));
  const request = { review: { ...target, reviewedUntil: Date.now() }, reason: 'Demeans a group' };
  await callAsModerator('hideContent', moderator, request, createPastClock(5 * DAY_MS));

  const chatId = await createChat(author, reporter);
  const lines: [User, string][] = [
    [author, 'So are we meeting tonight or not'],
    [reporter, 'I don’t think we’re a match, sorry. All the best!'],
    [author, 'Wow. After I wasted a week on you'],
    [author, 'I’ve seen where you go running. We should talk in person.'],
    [reporter, 'Please stop writing to me.'],
  ];
  const startedAt = Date.now() - 4 * HOUR_MS;
  await seedMessages(
    chatId,
    lines.map(([{ id }, body], index) => ({ senderId: id, body, createdAt: startedAt + index * 7 * MINUTE_MS })),
  );
  const note = 'I never told him where I run. I’m scared to go out.';
  await fileReport(reporter, { targetType: 'user', targetId: author.id, chatId, note }, createPastClock(3 * HOUR_MS));
}

async function seedSpam(reporters: User[]): Promise<void> {
  const author = await createEstablishedUser('Dario', 'Entrepreneur. Ask me about passive income.');
  const text = 'Quit my job at 29 thanks to one simple method. Spark me and I’ll show you how. Only 3 places left!';
  const moment = await seedMoment(author, { cell: REMOTE_CELL, text, createdAt: Date.now() - 2 * HOUR_MS });
  for (const [index, reporter] of reporters.entries()) {
    const report = { targetType: 'moment', targetId: moment.id, reason: index === 0 ? 'spam' : 'fake' } as const;
    await fileReport(reporter, report, createPastClock((95 - index * 30) * MINUTE_MS));
  }
}

async function seedFlags(recipient: User): Promise<void> {
  const adapters = createTestAdapters({ moderateText });
  const minor = await createEstablishedUser('Milo', 'Skating and drawing.', '2007-06-02');
  const body = 'tbh I’m only 16, I put my brother’s birthday';
  await sendText(minor, await createChat(minor, recipient), body, { adapters, ...createPastClock(12 * MINUTE_MS) });

  const promoter = await createEstablishedUser('Bianca', '');
  const profile = {
    displayName: 'Bianca',
    bio: 'Never on here! Insta: bianca.travels',
    interests: ['hiking', 'books', 'coffee'],
    intentions: ['chat'],
    languages: ['en'],
  } satisfies ApiRequest<'saveProfile'>;
  await callFunction('saveProfile', promoter, profile, { adapters, ...createPastClock(25 * MINUTE_MS) });
}

async function seedRewrite(reporter: User, moderator: User): Promise<void> {
  const author = await createEstablishedUser('Ronny', 'No ugly people, don’t waste my time.');
  const target = { targetType: 'user', targetId: author.id } as const;
  await fileReport(reporter, target, createPastClock(2 * DAY_MS));
  const request = { review: { ...target, reviewedUntil: Date.now() }, reason: 'Insulting bio' };
  await callAsModerator('hideContent', moderator, request, createPastClock(DAY_MS));
  await callFunction(
    'saveProfile',
    author,
    { bio: 'Sunday cyclist. Working on my manners.' },
    createPastClock(8 * MINUTE_MS),
  );
}

/** Fills the queue, the audit log and the suspended list with fictional cases, for the demo and the screenshots. */
export async function seedModerationQueue(): Promise<void> {
  const [moderator, firstReporter, secondReporter, scammer] = await Promise.all([
    createModerator('Kim'),
    createEstablishedUser('Johanna', ''),
    createEstablishedUser('Pablo', ''),
    createEstablishedUser('Captain Reed', 'Widowed surgeon, stationed overseas.', '1975-02-11'),
  ]);
  await seedHarassment(firstReporter, moderator);
  await seedSpam([firstReporter, secondReporter]);
  await seedFlags(secondReporter);
  await seedRewrite(secondReporter, moderator);
  const suspension = { userId: scammer.id, reason: 'Asking members for money' };
  await callAsModerator('suspendUser', moderator, suspension, createPastClock(DAY_MS));
}
