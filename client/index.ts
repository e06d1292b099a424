export * from './account/alarms';
export * from './account/session';
export { isEnabled, isShared, type ResidentRecord, unitNameOf } from './account/residentRecords';
export {
  type Account,
  type AccountStatus,
  useAccount,
  useOwnRecords,
  useResident,
} from './account/useAccount';
export * from './account/usePrivacyUrl';
export { refreshLists } from './cache/queryClient';
export * from './cache/records';
export * from './cache/savedInstead';
export * from './clientProvider';
export * from './generated';
export * from './http/apiError';
export * from './http/download';
export type { RequestOptions } from './http/request';
export * from './http/usePhotos';
export { useFrames } from './live/frames';
export { isListening, useListening } from './live/listening';
export * from './live/useLiveUpdates';
export type { AlertPointer } from './push/announce';
export * from './push/devicePushChannel';
export type * from './push/pushChannel';
export * from './push/queuePushChannel';
export { readAlert, readAlertsAbout } from './push/readAlert';
export * from './push/usePush';
export * from './push/useUnread';
