export * from './api';
export * from './notification';
