export * from './useAppLinks';
export * from './useDiscardGuard';
export * from './useExclusiveAction';
export * from './useHardwareBack';
export * from './useIsOnline';
export * from './useNow';
export * from './useOpenUrl';
export * from './useRootNavigation';
