/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type VehicleStatus = 'active' | 'removal_requested' | 'removed';