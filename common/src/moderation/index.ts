export * from './api';
export * from './block';
export * from './moderationCategory';
export * from './moderationState';
