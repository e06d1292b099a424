/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export interface AccessPass {
  id: string;
  visitor_id: string;
  /** What the QR code holds */
  code: string;
  /** The common area's name, or `main_entrance` */
  area: string;
  expires_at: string;
  used_at: string | null;
}
