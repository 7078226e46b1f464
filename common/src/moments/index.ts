export * from './api';
export * from './moment';
