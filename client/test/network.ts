import { PORTS } from '@nearlight/dev/devApi';
import { startFaultProxy, type Exchange, type Fault } from '@nearlight/dev/server/faultProxy';
import { findMissingIndexes, removeListeners } from '@nearlight/dev/server/listenChannels';
import type { EndpointName } from '@nearlight/common';
import { device, subscribeToDevice } from './device';

function getFunctionName({ url }: Exchange): string {
  return url.split('/').at(-1);
}

/** Puts a recording proxy in front of each emulator. */
export async function startNetwork() {
  const exchanges: Exchange[] = [];
  const interceptors = new Map<string, (exchange: Exchange) => Fault | undefined | Promise<undefined>>();

  function selectFault(exchange: Exchange) {
    if (!device.getState().isConnected) return 'dropRequest';
    // removeListeners needs the channel open.
    if (exchange.url.includes('TYPE=terminate')) return 'dropRequest';
    exchanges.push(exchange);
    return interceptors.get(getFunctionName(exchange))?.(exchange);
  }

  const proxies = await Promise.all(
    [PORTS.auth, PORTS.firestore, PORTS.functions].map((port) => startFaultProxy(port, selectFault)),
  );
  const [auth, firestore, functions] = proxies.map(({ port }) => port);
  const unsubscribe = subscribeToDevice('isConnected', () => proxies.forEach((proxy) => proxy.closeConnections()));

  return {
    ports: { auth, firestore, functions },
    /** Every request that the app sent while online, with its response. */
    exchanges,

    /** Returns the data of each call of the function, retries included. */
    getRequests(name: EndpointName) {
      return exchanges
        .filter((exchange) => getFunctionName(exchange) === name)
        .map(({ requestBody }) => JSON.parse(requestBody).data);
    },

    /** Fails the next `count` calls of the function. The result ends the failures early. */
    failRequests(name: EndpointName, fault: Fault = 'dropRequest', count = Infinity): () => void {
      let remainingCount = count;
      interceptors.set(name, () => (remainingCount-- > 0 ? fault : undefined));
      return () => void interceptors.delete(name);
    },

    /** Replaces the header's value in the function's calls that have the header, until the result is called. */
    replaceHeader(name: EndpointName, headerName: string, value: string): () => void {
      const key = headerName.toLowerCase();
      interceptors.set(name, ({ headers }) => void (headers[key] &&= value));
      return () => void interceptors.delete(name);
    },

    /** Keeps calls of the function from the server until the result is called. */
    holdRequests(name: EndpointName): () => void {
      let releaseRequests;
      const released = new Promise<undefined>((resolve) => (releaseRequests = resolve));
      interceptors.set(name, () => released);
      return () => releaseRequests();
    },

    async stop() {
      unsubscribe();
      proxies.forEach((proxy) => proxy.stop());
      await removeListeners(exchanges);
      expect({ missingIndexes: findMissingIndexes(exchanges) }).toEqual({ missingIndexes: [] });
    },
  };
}
