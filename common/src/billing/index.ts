export * from './api';
export * from './products';
export * from './purchase';
export * from './tiers';
