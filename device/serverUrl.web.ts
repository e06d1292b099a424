/** The server that serves the page is the one that it talks to. `npm run dev` serves it under `/api`. */
export function serverUrl(): string {
  return window.location.origin + (__DEV__ ? '/api' : '');
}
