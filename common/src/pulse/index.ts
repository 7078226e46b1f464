export * from './api';
export * from './grid';
export * from './matchScore';
export * from './pulseFeed';
