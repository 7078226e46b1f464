import { hasDatingIntention } from '@nearlight/common';
import { useSessionStore } from '../../stores/account/sessionStore';
import { useDatingPromptStore } from '../../stores/profile/datingPromptStore';

/** True for a user who chose Dating before its two questions existed, until they answer or skip them. */
export function useAreDatingQuestionsDue(): boolean {
  const isClosed = useDatingPromptStore((state) => state.isClosed);
  const isUnasked = useSessionStore(
    ({ profile }) => profile !== null && hasDatingIntention(profile) && !profile.wasAskedDatingQuestions,
  );
  return isUnasked && !isClosed;
}
