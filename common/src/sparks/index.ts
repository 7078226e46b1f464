export * from './allowance';
export * from './api';
export * from './opening';
export * from './spark';
export * from './wallet';
