import { PORTS } from '@nearlight/dev/devApi';
import { preview } from 'vite';
import { updateWebExport, WEB_EXPORT_DIRECTORY } from './webExport';
import { startWebsite } from './website';

export default async function setUpWebApp() {
  updateWebExport();
  const server = await preview({
    configFile: false,
    build: { outDir: WEB_EXPORT_DIRECTORY },
    preview: { host: '127.0.0.1', port: PORTS.webExport, strictPort: true },
  });
  const website = await startWebsite();
  return () => {
    website.close().closeAllConnections();
    return server.close();
  };
}
