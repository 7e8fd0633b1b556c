export * from './useAction';
export * from './useDebouncedValue';
export * from './usePullToRefresh';
export * from './useToday';
