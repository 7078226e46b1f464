export * from './api';
export * from './credentials';
