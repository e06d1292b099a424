/** A local JPEG as a form's file. React Native's `FormData` takes this description in place of a `Blob`. */
export async function formFile(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
