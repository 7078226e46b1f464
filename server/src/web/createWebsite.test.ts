import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWebsite } from './createWebsite';

const config = {
  operatorName: 'Ada & Co </script><b>$&',
  supportEmail: 'help@nearlight.example',
  apiKey: 'key',
  projectId: 'demo-web',
  functionsUrl: 'https://functions.example',
};

let directory: string;
let server: Server;

function fetchPath(requestPath: string, headers = {}): Promise<Response> {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}${requestPath}`, { headers, redirect: 'manual' });
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'nearlight-web-'));
  mkdirSync(path.join(directory, 'assets'));
  writeFileSync(path.join(directory, 'index.html'), '<body></body>');
  writeFileSync(path.join(directory, 'assets/index-1.js'), 'export {};');
  const options = { directory, config, publicUrl: 'https://nearlight.example', serviceOrigins: [config.functionsUrl] };
  server = createWebsite(options).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

it.each(['/terms', '/privacy', '/child-safety', '/safety-tips', '/support', '/delete-account', '/admin'])(
  'serves %s under a policy that allows no inline script and no framing',
  async (pagePath) => {
    const response = await fetchPath(pagePath);

    expect(response.status).toBe(200);
    expect(response.headers.get('content-security-policy')).toMatch(/script-src 'self';.*frame-ancestors 'none'/);
  },
);

it('gives the page its configuration unchanged', async () => {
  const [, json] = /id="config">(.*?)<\/script>/.exec(await (await fetchPath('/admin')).text());

  expect(JSON.parse(json)).toEqual(config);
});

it("includes a legal text for readers without scripts, with the operator's name as text", async () => {
  expect(await (await fetchPath('/privacy')).text()).toContain(
    'Ada &amp; Co &lt;/script&gt;&lt;b&gt;$&amp; is responsible',
  );
});

it("follows the browser's language", async () => {
  expect(await (await fetchPath('/privacy', { 'Accept-Language': 'de-AT' })).text()).toContain('<h1>Datenschutz');
});

it('declares the language of the text that it includes', async () => {
  expect(await (await fetchPath('/privacy?lang=de')).text()).toContain('<noscript lang="de">');
});

it('lets a browser keep an asset', async () => {
  expect((await fetchPath('/assets/index-1.js')).headers.get('cache-control')).toContain('immutable');
});

it.each([
  ['/', 'https://nearlight.example/support'],
  ['/?lang=de', 'https://nearlight.example/support?lang=de'],
  ['/terms/', '../terms'],
  ['/terms/?lang=de', '../terms?lang=de'],
])('redirects %s to %s', async (requestPath, location) => {
  expect((await fetchPath(requestPath)).headers.get('location')).toBe(location);
});

it.each(['/unknown', '/assets/unknown.js', '/assets/..%2Findex.html'])('returns 404 for %s', async (requestPath) => {
  expect((await fetchPath(requestPath)).status).toBe(404);
});
