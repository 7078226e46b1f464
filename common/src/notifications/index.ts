export * from './api';
export * from './nearbyAlert';
export * from './notification';
export * from './preferenceKeys';
export * from './push';
