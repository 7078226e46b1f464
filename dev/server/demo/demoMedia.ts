import { createChat } from '@nearlight/server/test/chats';
import { sendImage, sendVoice } from '@nearlight/server/test/media';
import { createDevAdapters } from '../createDevAdapters';
import { callAsUser, getDemoUser, type DemoCity } from './demoCity';
import { drawLakeImage, SAMPLE_WAVEFORM } from './sampleMedia';
import type { TestUsers } from './testLogins';

/** Alternates between the test user and the demo user. Three texts each unlock images. */
const CONVERSATION = [
  'Is the lake worth a six o’clock alarm?',
  'Ask me again at five past six.',
  'That is not a yes.',
  'It’s a yes with a flask of tea attached.',
  'I’ll need evidence.',
  'This morning, from the jetty:',
];

/** Gives each test user a chat with a Pro user, which holds an image and a voice message. */
export async function seedMediaChats(city: DemoCity, testUsers: TestUsers): Promise<void> {
  const sender = getDemoUser(city, 'Aiko').user;
  const overrides = { adapters: createDevAdapters() };
  for (const testUser of Object.values(testUsers)) {
    const chatId = await createChat(testUser, sender);
    for (const [index, body] of CONVERSATION.entries()) {
      await callAsUser('sendMessage', index % 2 === 0 ? testUser : sender, { chatId, kind: 'text', body });
    }
    await callAsUser('markChatRead', sender, { chatId, sequence: CONVERSATION.length });
    await sendImage(sender, chatId, await drawLakeImage(), overrides);
    await sendVoice(sender, chatId, SAMPLE_WAVEFORM, overrides);
  }
}
