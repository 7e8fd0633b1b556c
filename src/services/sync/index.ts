export * from './cachePersistence';
export * from './connectivity';
