export * from './api';
export * from './media';
