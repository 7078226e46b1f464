export * from './api';
export * from './notification';
export * from './preferenceKeys';
export * from './push';
