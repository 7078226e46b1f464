import { DEV_WEB_CONFIG } from '@nearlight/dev/admin/devWebConfig';
import { LOOPBACK_HOST, PORTS } from '@nearlight/dev/devApi';
import { createWebsite } from '@nearlight/server/src/web/createWebsite';
import { once } from 'node:events';
import path from 'node:path';
import { build } from 'vite';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const WEBSITE_URL = `http://${LOOPBACK_HOST}:${PORTS.adminBuild}`;

/** Builds admin's dev entry and serves it with the production handler, so the tests run under its security policy. */
export async function startWebsite() {
  const directory = path.join(ROOT_DIRECTORY, 'dev/dist/admin');
  await build({
    configFile: path.join(ROOT_DIRECTORY, 'admin/vite.config.ts'),
    root: path.join(ROOT_DIRECTORY, 'dev/admin'),
    build: { outDir: directory, emptyOutDir: true },
    logLevel: 'error',
  });
  const serviceOrigins = [PORTS.auth, PORTS.firestore, PORTS.functions].map(
    (port) => `http://${LOOPBACK_HOST}:${port}`,
  );
  const website = createWebsite({ directory, publicUrl: WEBSITE_URL, config: DEV_WEB_CONFIG, serviceOrigins });
  const server = website.listen(PORTS.adminBuild, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
