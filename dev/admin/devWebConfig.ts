import type { WebConfig } from '@nearlight/common';
import { getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID } from '../devApi';

export const DEV_WEB_CONFIG: WebConfig = {
  operatorName: 'Nearlight Test Ltd',
  supportEmail: 'support@nearlight.example',
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
  functionsUrl: getFunctionsUrl(LOOPBACK_HOST),
};
