export { useDraftChecks } from './draftRecords';
export * from './failedSaves';
export * from './photoButtons';
export { forgetSaves } from './saves';
export { useForm } from './useForm';
export * from './useSaveForm';
