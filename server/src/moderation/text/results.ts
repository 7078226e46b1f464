import type { ModerationResult, ResultsByKind } from './types';

export const BLOCK: ResultsByKind = { name: 'blocked', bio: 'blocked', moment: 'blocked', message: 'blocked' };
export const QUEUE: ResultsByKind = { name: 'pending', bio: 'pending', moment: 'pending', message: 'pending' };
export const BLOCK_PUBLIC_QUEUE_PRIVATE: ResultsByKind = { ...BLOCK, message: 'pending' };
export const BLOCK_PUBLIC: ResultsByKind = { ...BLOCK, message: 'ok' };
export const QUEUE_PUBLIC: ResultsByKind = { ...QUEUE, message: 'ok' };
export const BLOCK_NAME: ResultsByKind = { name: 'blocked', bio: 'ok', moment: 'ok', message: 'ok' };
export const QUEUE_NAME: ResultsByKind = { ...BLOCK_NAME, name: 'pending' };

/** Replaces each `blocked` with `pending`. */
export function limitToQueue({ name, bio, moment, message }: ResultsByKind): ResultsByKind {
  const limitResult = (result: ModerationResult) => (result === 'blocked' ? 'pending' : result);
  return { name: limitResult(name), bio: limitResult(bio), moment: limitResult(moment), message: limitResult(message) };
}
