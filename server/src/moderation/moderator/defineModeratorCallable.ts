import { ApiError, type EndpointName, type ParsedRequest } from '@nearlight/common';
import { defineCallable, type HandlerResult } from '../../core/callable';
import type { RequestContext } from '../../core/context';
import type { CallableDefinition } from '../../core/functionDefinition';
import { getModerators } from '../collections';

export interface ModeratorContext extends RequestContext {
  moderatorName: string;
}

/** Requires the moderator claim and the moderator's record, so that a revoked role ends before the ID token does. */
export function defineModeratorCallable<Name extends EndpointName>(
  name: Name,
  handle: (context: ModeratorContext, request: ParsedRequest<Name>) => Promise<HandlerResult<Name>>,
): CallableDefinition {
  return defineCallable(name, {
    // A moderator needs no profile.
    allowedStatuses: ['onboarding', 'active'],
    requiresModerator: true,
    async handle(context, request) {
      const moderator = (await getModerators(context.database).doc(context.userId).get()).data();
      if (moderator === undefined) throw new ApiError('forbidden', `User ${context.userId} is no longer a moderator.`);
      return handle({ ...context, moderatorName: moderator.name }, request);
    },
  });
}
