export * from './allowance';
export * from './api';
export * from './spark';
export * from './wallet';
