export * from './api';
export * from './chat';
export * from './message';
export * from './meetingPlan';
