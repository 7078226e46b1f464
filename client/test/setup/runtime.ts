// Hermes has only these members of Intl.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const member of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(member)) delete Intl[member];
}

/** Keeps tests on this machine, and makes a request that bypasses the emulators fail the test. */
function assertLoopback(url: string): void {
  if (!/^(http:\/\/127\.0\.0\.1:|data:)/.test(url)) throw new Error(`The app requested url=${url}; expected loopback.`);
}

const { fetch: nodeFetch, XMLHttpRequest: NodeXMLHttpRequest, ...fetchClasses } = globalThis.nodeNetwork;

Object.assign(globalThis, fetchClasses, {
  async fetch(resource, options) {
    assertLoopback(resource.url ?? String(resource));
    return nodeFetch(resource, options);
  },
  XMLHttpRequest: class extends NodeXMLHttpRequest {
    open(method, url, ...otherArguments) {
      assertLoopback(url);
      super.open(method, url, ...otherArguments);
    }

    // xhr2 logs a warning for the empty body that Firestore passes to a GET.
    send(body) {
      super.send(body || null);
    }
  },
});

// Each export of react-native is a getter that calls require(). Jest's require() is slow, and every element reads one.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// The preset's performance.now is a jest.fn(Date.now), which would record each of React's calls.
performance.now = Date.now;
