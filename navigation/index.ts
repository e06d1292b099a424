export * from './goBack';
export * from './useIsOnScreen';
export * from './useRefreshOnReturn';
