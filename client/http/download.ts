import type { SharedFile } from '@concierge/device';
import { send } from './request';

/** Fetches a file under the name that the server gives it, ready for `shareFile`. */
export async function download(url: string, params?: object, signal?: AbortSignal): Promise<SharedFile> {
  const { data, headers } = await send<ArrayBuffer>({ url, params, signal, responseType: 'arraybuffer' });
  return {
    name: /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? url.replace(/.*\//, ''),
    mimeType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data),
  };
}
