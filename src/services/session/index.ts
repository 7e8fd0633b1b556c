export * from './sessionSlice';
export * from './tokenCache';
