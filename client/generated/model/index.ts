/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export * from './alert.ts';
export * from './alertType.ts';
export * from './createSocketTicket200.ts';
export * from './getMe200.ts';
export * from './listAlerts200.ts';
export * from './listAlertsParams.ts';
export * from './listAlertsType.ts';
export * from './listRemotes200.ts';
export * from './markAlertReadBody.ts';
export * from './markAllAlertsReadBody.ts';
export * from './remote.ts';
export * from './remoteDetail.ts';
export * from './remoteDetailHistory.ts';
export * from './remoteDetailHistoryReadingsItem.ts';
export * from './requestCodeBody.ts';
export * from './resident.ts';
export * from './residentAlertPrefs.ts';
export * from './residentCondominium.ts';
export * from './residentCondominiumStatus.ts';
export * from './residentUnit.ts';
export * from './setPushTokenBody.ts';
export * from './updateMeBody.ts';
export * from './updateMeBodyAlertPrefs.ts';
export * from './verifyCode200.ts';
export * from './verifyCodeBody.ts';
