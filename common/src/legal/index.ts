export * from './getLegalDocument';
export * from './legalDocument';
