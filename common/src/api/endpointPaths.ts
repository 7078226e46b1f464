import type { EndpointName } from './endpoints';

/** The routes that speak plain HTTP, not the callable protocol. */
export type PlainRouteName = 'downloadMedia' | 'receiveAppStoreNotification' | 'receiveGooglePlayNotification';

export type RouteName = EndpointName | PlainRouteName;

/** The deployed functions that serve routes. */
export type HttpFunctionName = 'api' | 'media' | 'verification';

/** The routes that need more memory than `api` has. */
const FUNCTION_NAMES_BY_ROUTE: Partial<Record<RouteName, HttpFunctionName>> = {
  downloadMedia: 'media',
  exportMediaFile: 'media',
  uploadMedia: 'media',
  submitVerification: 'verification',
};

export function getHttpFunctionName(name: RouteName): HttpFunctionName {
  return FUNCTION_NAMES_BY_ROUTE[name] ?? 'api';
}

/** Returns the route's path under the functions URL, such as `api/sendSpark`. */
export function getEndpointPath(name: RouteName): string {
  return `${getHttpFunctionName(name)}/${name}`;
}
