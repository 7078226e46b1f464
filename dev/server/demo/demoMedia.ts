import { createChat } from '@nearlight/server/test/chats';
import { sendImage, sendVoice } from '@nearlight/server/test/media';
import { createDevAdapters } from '../createDevAdapters';
import { callAsUser, getDemoUser, type DemoCity } from './demoCity';
import { drawLakeImage, SAMPLE_TEXTS, SAMPLE_WAVEFORM } from './sampleMedia';
import type { TestUsers } from './testLogins';

/** Gives each test user a chat with a Pro user, which holds an image and a voice message. */
export async function seedMediaChats(city: DemoCity, testUsers: TestUsers): Promise<void> {
  const sender = getDemoUser(city, 'Aiko').user;
  const overrides = { adapters: createDevAdapters() };
  for (const testUser of Object.values(testUsers)) {
    const chatId = await createChat(testUser, sender);
    for (const [index, body] of SAMPLE_TEXTS.entries()) {
      await callAsUser('sendMessage', index % 2 === 0 ? testUser : sender, { chatId, kind: 'text', body });
    }
    await callAsUser('markChatRead', sender, { chatId, sequence: SAMPLE_TEXTS.length });
    await sendImage(sender, chatId, await drawLakeImage(), overrides);
    await sendVoice(sender, chatId, SAMPLE_WAVEFORM, overrides);
  }
}
