/** The server that serves the page is the one that it talks to. */
export function serverUrl(): string {
  return window.location.origin;
}
