export * from './api';
export * from './grid';
export * from './matchScore';
export * from './nearbyCells';
export * from './pulseFeed';
export * from './pulseFilters';
export * from './scoreTarget';
