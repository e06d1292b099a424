/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export * from './account.ts';
export * from './alert.ts';
export * from './alertType.ts';
export * from './batteryReading.ts';
export * from './checkHealth200.ts';
export * from './checkHealth200Status.ts';
export * from './condominium.ts';
export * from './condominiumStatus.ts';
export * from './createSocketTicket200.ts';
export * from './listAlerts200.ts';
export * from './listAlertsParams.ts';
export * from './listAlertsType.ts';
export * from './listAlertsUnread.ts';
export * from './listRemotes200.ts';
export * from './listRemotesParams.ts';
export * from './markAlertReadBody.ts';
export * from './markAllAlertsReadBody.ts';
export * from './refusal.ts';
export * from './refusalFields.ts';
export * from './remote.ts';
export * from './remoteDetail.ts';
export * from './remoteDetailHistory.ts';
export * from './requestCode200.ts';
export * from './requestCodeBody.ts';
export * from './resident.ts';
export * from './residentAlertPrefs.ts';
export * from './residentUnit.ts';
export * from './setMyPhotoBody.ts';
export * from './setPushTokenBody.ts';
export * from './updateMeBody.ts';
export * from './updateMeBodyAlertPrefs.ts';
export * from './verifyCode200.ts';
export * from './verifyCodeBody.ts';
