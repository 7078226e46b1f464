export * from './age';
export * from './api';
export * from './preferences';
export * from './user';
