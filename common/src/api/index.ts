export * from './appVersion';
export * from './endpointPaths';
export * from './endpoints';
export * from './errors';
export * from './primitives';
