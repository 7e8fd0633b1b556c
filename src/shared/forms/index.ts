export * from './DiscardDialog';
export * from './errorMessages';
export * from './FormFields';
export * from './FormScreen';
export * from './LeaveGuard';
export * from './schemas';
export * from './useApiForm';
