export * from './useAction';
export * from './useDebouncedValue';
export * from './useIsWideLayout';
export * from './usePullToRefresh';
export * from './useToday';
