import type { Area } from './area';

export type ChatRoutes = { Conversation: { chatId: string } };

export const chatArea: Area = {};
