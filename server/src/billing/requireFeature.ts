import { ApiError, FEATURE_TIERS, hasFeature, type PaidFeature } from '@nearlight/common';
import type { RequestContext } from '../core/context';

export function requireFeature({ user, now }: RequestContext, feature: PaidFeature): void {
  if (!hasFeature(user, feature, now)) {
    throw new ApiError('tierRequired', `feature=${feature} requires tier=${FEATURE_TIERS[feature]}.`);
  }
}
