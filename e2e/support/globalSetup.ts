import { LOOPBACK_HOST, PORTS } from '@nearlight/dev/devApi';
import express from 'express';
import { once } from 'node:events';
import { updateWebExport, WEB_EXPORT_DIRECTORY } from './webExport';
import { startWebsite } from './website';

/** Serves the export uncompressed, since compressing its 12 MB for each page is slower than sending them. */
async function startWebExportServer() {
  const server = express()
    .use(express.static(WEB_EXPORT_DIRECTORY))
    // The app writes its route into the URL, which a reload then requests.
    .use((_request, response) => response.sendFile('index.html', { root: WEB_EXPORT_DIRECTORY }))
    .listen(PORTS.webExport, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

export default async function setUpWebApp() {
  updateWebExport();
  const servers = [await startWebExportServer(), await startWebsite()];
  return () => servers.forEach((server) => server.close().closeAllConnections());
}
