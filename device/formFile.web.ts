/** Undefined after a reload, which ends the page's `blob:` addresses. */
export function formFile(uri: string): Promise<Blob | undefined> {
  return fetch(uri).then(
    (response) => response.blob(),
    () => undefined,
  );
}
