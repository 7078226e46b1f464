export * from './getLegalDocument';
export * from './legalDocument';
export * from './webPages';
