export * from './api';
export * from './tiers';
