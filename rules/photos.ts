export const maxPhotoMegabytes = 5;
export const maxPhotoBytes = maxPhotoMegabytes * 1024 * 1024;

/** A small file can unpack into gigabytes, so pixels have a limit of their own. */
export const maxPhotoMegapixels = 50;

/** The longest side, in pixels, that the app sends and the server keeps. */
export const photoSide = 1600;

/** Each resident's daily allowance. It covers over a dozen occurrences, and keeps one account from filling the disk. */
export const photosPerDay = 40;
