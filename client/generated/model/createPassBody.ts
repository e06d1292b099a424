/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type CreatePassBody = {
  /**
     * A common area's id or name, or `main_entrance`, which is the default
     * @nullable
     */
  area?: string | null;
};
