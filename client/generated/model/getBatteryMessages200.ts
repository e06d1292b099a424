/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import type { GetBatteryMessages200ChannelsItem } from './getBatteryMessages200ChannelsItem.ts';

export type GetBatteryMessages200 = {
  channels: GetBatteryMessages200ChannelsItem[];
};
