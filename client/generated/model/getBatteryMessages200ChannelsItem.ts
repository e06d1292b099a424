/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type GetBatteryMessages200ChannelsItem = 'email' | 'sms';