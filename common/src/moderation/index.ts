export * from './api';
export * from './block';
export * from './moderationCategory';
export * from './moderationState';
export * from './moderatorAction';
export * from './queue';
export * from './report';
export * from './reportApi';
