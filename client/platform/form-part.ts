/** React Native's FormData streams a file from its address, which the DOM's types cannot express. */
export function formPart(uri: string, type: string): Blob {
  return { uri, name: "upload", type } as unknown as Blob;
}
