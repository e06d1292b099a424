/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */

export type SetMyPhotoBody = {
  /** JPEG, PNG or WebP, of at most 5 MB and 50 megapixels */
  photo: Blob | File;
};
