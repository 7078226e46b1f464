import { getRetryAllowance } from '@nearlight/common';
import { getVerificationStatus, useVerificationStore } from '../../stores/verification/verificationStore';
import { useUser } from '../account/useSession';
import { useNow } from '../shared/useNow';

export function useVerification() {
  const user = useUser();
  const now = useNow();
  const status = useVerificationStore((state) => getVerificationStatus(user, state));
  const verification = useVerificationStore((state) => state.verification);
  const { remainingCount, availableAt } = getRetryAllowance(verification?.retryTimes ?? [], now);

  return {
    status,
    failure: verification?.failure ?? 'interrupted',
    remainingRetryCount: remainingCount,
    /** Null while a retry is possible. */
    retryDelayMs: availableAt === null ? null : availableAt - now,
  };
}
