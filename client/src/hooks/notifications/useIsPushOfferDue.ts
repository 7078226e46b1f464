import { SECOND_MS } from '@nearlight/common';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { selectIsSheetOpen, useSheetStore } from '../../core/sheetStore';
import { navigationRef } from '../../navigation/navigationRef';
import { chatList } from '../../services/chat/chatList';
import { ownMomentList } from '../../services/moments/ownMoments';
import { sentSparkList } from '../../services/sparks/sparkLists';
import { usePushHistoryStore, usePushStore } from '../../stores/notifications/pushStore';

// Lets the burst and the toast of a sent Spark be seen first.
const OFFER_DELAY_MS = 2 * SECOND_MS;

// Screens without a text field or a purchase that the offer could interrupt.
const OFFER_ROUTE_NAMES = ['Pulse', 'Moments', 'Chats', 'Sparks', 'ProfileDetail'];

const subscribeToNavigation = (listener: () => void) => navigationRef.addListener('state', listener);

function isOnOfferRoute(): boolean {
  return navigationRef.isReady() && OFFER_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

/** Pushes are offered once, when the user first has an answer to wait for: after a Spark, a Moment or a chat. */
export function useIsPushOfferDue(): boolean {
  const isRequestable = usePushStore(({ permission }) => permission === 'requestable');
  const hasAnsweredOffer = usePushHistoryStore((state) => state.hasAnsweredOffer);
  const hasSentSpark = sentSparkList.useStore(({ items }) => items.length > 0);
  const hasMoment = ownMomentList.useStore(({ items }) => items.length > 0);
  const hasChat = chatList.useStore(({ items }) => items.length > 0);
  const isOfferRoute = useSyncExternalStore(subscribeToNavigation, isOnOfferRoute);
  const isSheetOpen = useSheetStore(selectIsSheetOpen);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  const isOfferPending = isRequestable && !hasAnsweredOffer;
  const canInterrupt = isOfferPending && (hasSentSpark || hasMoment || hasChat) && isOfferRoute && !isSheetOpen;

  useEffect(() => {
    if (!canInterrupt) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canInterrupt]);

  return isOfferPending && hasDelayElapsed;
}
