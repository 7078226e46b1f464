import { defineCallable } from '../core/callable';
import { defineJob, type FunctionDefinition } from '../core/functionDefinition';
import { expireSparks } from './expireSparks';
import { getSparkOpenings } from './getSparkOpenings';
import { acceptSpark, declineSpark } from './respondToSpark';
import { sendSpark } from './sendSpark';

export const sparksFunctions: FunctionDefinition[] = [
  defineCallable('sendSpark', { handle: sendSpark }),
  defineCallable('acceptSpark', { handle: acceptSpark }),
  defineCallable('declineSpark', { handle: declineSpark }),
  defineCallable('getSparkOpenings', { handle: getSparkOpenings }),
  defineJob('expireSparks', { intervalMinutes: 15, run: expireSparks }),
];
