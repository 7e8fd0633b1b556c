export * from './useAction';
export * from './useDebouncedValue';
export * from './useFileExport';
export * from './useIsWideLayout';
export * from './usePullToRefresh';
export * from './useToday';
