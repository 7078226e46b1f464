import { MAX_QUERY_LIMIT, purchaseSchema, selectCurrentSubscription, type Purchase } from '@nearlight/common';
import { collection, limit, query, where } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { subscribeToQuery } from '../../core/subscriptions';
import { getServices } from '../../services/services';
import { useUser } from '../account/useSession';
import { useNow } from '../shared/useNow';

/** The purchase behind the user's tier. Undefined for Free, and until it has loaded. */
export function useCurrentSubscription(): Purchase | undefined {
  const userId = useUser().id;
  const [subscriptions, setSubscriptions] = useState<Purchase[]>([]);

  useEffect(() => {
    const purchases = collection(getServices().firestore, 'purchases');
    const subscriptionsQuery = query(
      purchases,
      where('userId', '==', userId),
      where('kind', '==', 'subscription'),
      limit(MAX_QUERY_LIMIT),
    );
    return subscribeToQuery(subscriptionsQuery, purchaseSchema, setSubscriptions);
  }, [userId]);

  return selectCurrentSubscription(subscriptions, useNow());
}
