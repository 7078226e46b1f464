import { PORTS } from '@nearlight/dev/devApi';
import { preview } from 'vite';
import { updateWebExport, WEB_EXPORT_DIRECTORY } from './webExport';

export default async function setUpWebApp() {
  updateWebExport();
  const server = await preview({
    configFile: false,
    build: { outDir: WEB_EXPORT_DIRECTORY },
    preview: { host: '127.0.0.1', port: PORTS.webExport, strictPort: true },
  });
  return () => server.close();
}
