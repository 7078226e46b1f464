import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { markChatRead } from './markChatRead';
import { purgeEndedChats } from './purgeChats';
import { sendMessage } from './sendMessage';
import { setMessageLiked } from './setMessageLiked';

export const chatFunctions: FunctionDefinition[] = [
  defineCallable('sendMessage', { handle: sendMessage }),
  defineCallable('setMessageLiked', { handle: setMessageLiked }),
  defineCallable('markChatRead', { handle: markChatRead }),
  defineJob('purgeEndedChats', { intervalMinutes: 60, run: purgeEndedChats }),
];
