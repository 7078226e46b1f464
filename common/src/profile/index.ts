export * from './api';
export * from './catalog';
export * from './dating';
export * from './profile';
export * from './profileCard';
