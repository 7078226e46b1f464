import { defineCallable } from '../core/callable';
import type { FunctionDefinition } from '../core/functionDefinition';
import { markChatRead } from './markChatRead';
import { sendMessage } from './sendMessage';

export const chatFunctions: FunctionDefinition[] = [
  defineCallable('sendMessage', { handle: sendMessage }),
  defineCallable('markChatRead', { handle: markChatRead }),
];
