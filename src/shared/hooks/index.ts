export * from './useAction';
export * from './useAndroidBack';
export * from './useDebouncedValue';
export * from './useFileExport';
export * from './useIsWideLayout';
export * from './useOpenLink';
export * from './usePullToRefresh';
export * from './useToday';
