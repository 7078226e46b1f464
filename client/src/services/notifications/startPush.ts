import { combineSubscriptions, type Unsubscribe } from '../../core/subscriptions';
import { startPushBanners } from './pushPresentation';
import { startPushRegistration } from './pushRegistration';
import { startPushResponses } from './pushResponses';

/** Runs while the app runs, because a push can be tapped, and a token dropped, while nobody is signed in. */
export function startPush(): Unsubscribe {
  return combineSubscriptions([startPushRegistration(), startPushResponses(), startPushBanners()]);
}
