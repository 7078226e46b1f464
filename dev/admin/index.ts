import { startWebApp } from '@nearlight/admin/src/startWebApp';
import { DEV_WEB_CONFIG } from './devWebConfig';

startWebApp({
  operator: DEV_WEB_CONFIG,
  async createServices() {
    const services = (await import('./createDevServices')).createDevServices();
    // The browser tests use a build, and sign in as a moderator would.
    if (import.meta.env.DEV) (await import('./DevBar')).mountDevBar(services.auth);
    return services;
  },
});
