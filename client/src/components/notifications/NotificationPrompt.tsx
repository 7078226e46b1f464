import { useSessionStore } from '../../stores/account/sessionStore';
import { NearbyAlertOffer } from './NearbyAlertOffer';
import { PushOffBanner } from './PushOffBanner';

/** At most one request at a time: the nearby offer until it is answered, and then the push permission. */
export function NotificationPrompt({ className }: { className?: string }) {
  const isNearbyOfferOpen = useSessionStore(({ preferences }) => preferences.notifyNearby === null);
  return isNearbyOfferOpen ? <NearbyAlertOffer className={className} /> : <PushOffBanner className={className} />;
}
