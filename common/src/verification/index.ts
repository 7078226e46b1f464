export * from './api';
export * from './verification';
