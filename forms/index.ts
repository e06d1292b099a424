export { forgetSaves, ResidentIdContext } from './drafts';
export * from './failedSaves';
export * from './photoButtons';
export { useForm } from './useForm';
export * from './useSaveForm';
