export * from './api';
export * from './block';
export * from './moderationState';
