export * from './api';
export * from './apiClient';
export * from './apiFailure';
export * from './endpoints.gen';
