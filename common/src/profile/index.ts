export * from './api';
export * from './catalog';
export * from './profile';
export * from './profileCard';
