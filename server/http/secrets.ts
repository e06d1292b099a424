import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Tokens and tickets are random enough for a plain hash, which is all that the database holds of them. */
export const hashSecret = (secret: string) => hash('sha256', secret, 'base64url');
