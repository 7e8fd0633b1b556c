export * from './language';
export * from './sessionSlice';
export * from './tokenCache';
