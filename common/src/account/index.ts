export * from './age';
export * from './api';
export * from './dataExport';
export * from './deletion';
export * from './preferences';
export * from './user';
