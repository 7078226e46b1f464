import { WEB_CONFIG_ELEMENT_ID, webConfigSchema } from '@nearlight/common';
import { startWebApp } from './src/startWebApp';

// The function that serves the page writes the configuration into it, so one build serves every deployment.
const config = webConfigSchema.parse(JSON.parse(document.getElementById(WEB_CONFIG_ELEMENT_ID)?.textContent ?? 'null'));

startWebApp({
  operator: config,
  createServices: async () => (await import('./src/services/firebase')).createFirebaseServices(config),
});
