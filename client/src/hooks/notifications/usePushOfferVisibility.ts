import { MINUTE_MS, SECOND_MS } from '@nearlight/common';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { selectIsSheetOpen, useSheetStore } from '../../core/sheetStore';
import { navigationRef } from '../../navigation/navigationRef';
import { chatList } from '../../services/chat/chatList';
import { ownMomentList } from '../../services/moments/ownMoments';
import { sentSparkList } from '../../services/sparks/sparkLists';
import { usePushHistoryStore, usePushStore } from '../../stores/notifications/pushStore';
import { useNowSelector } from '../shared/useNow';

// Lets the burst and the toast of a sent Spark be seen first.
const OFFER_DELAY_MS = 2 * SECOND_MS;

// Screens without a text field or a purchase that the offer could interrupt. Pulse is the first screen of a visit.
const OFFER_ROUTE_NAMES = ['Moments', 'Chats', 'Sparks'];

/** For this long after a Spark, its recipient's profile also shows the offer. */
const RECENT_SPARK_MS = MINUTE_MS;

const subscribeToNavigation = (listener: () => void) => navigationRef.addListener('state', listener);

function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

function getOpenProfileId(): string | null {
  const route = getCurrentRoute();
  return route?.name === 'ProfileDetail' ? route.params.userId : null;
}

function useIsOnOfferRoute(): boolean {
  const routeName = useSyncExternalStore(subscribeToNavigation, () => getCurrentRoute()?.name ?? '');
  const profileId = useSyncExternalStore(subscribeToNavigation, getOpenProfileId);
  const sparkedAt = sentSparkList.useStore(({ items }) => items.find(({ toId }) => toId === profileId)?.createdAt);
  const isSparkRecent = useNowSelector((now) => sparkedAt !== undefined && now - sparkedAt < RECENT_SPARK_MS);
  return OFFER_ROUTE_NAMES.includes(routeName) || isSparkRecent;
}

/** Pushes are offered once, when the user first has an answer to wait for: after a Spark, a Moment or a chat. */
export function usePushOfferVisibility() {
  const isRequestable = usePushStore(({ permission }) => permission === 'requestable');
  const hasAnsweredOffer = usePushHistoryStore((state) => state.hasAnsweredOffer);
  const hasSentSpark = sentSparkList.useStore(({ items }) => items.length > 0);
  const hasMoment = ownMomentList.useStore(({ items }) => items.length > 0);
  const hasChat = chatList.useStore(({ items }) => items.length > 0);
  const isOfferRoute = useIsOnOfferRoute();
  const isSheetOpen = useSheetStore(selectIsSheetOpen);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  const isOfferPending = isRequestable && !hasAnsweredOffer;
  const canInterrupt = isOfferPending && (hasSentSpark || hasMoment || hasChat) && isOfferRoute && !isSheetOpen;

  useEffect(() => {
    if (!canInterrupt) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canInterrupt]);

  return { isVisible: isOfferPending && hasDelayElapsed, postpone: () => setHasDelayElapsed(false) };
}
