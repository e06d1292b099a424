export async function formFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
