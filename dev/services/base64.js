/** Keeps `String.fromCharCode` under the engine's argument limit. */
const CHUNK_BYTE_COUNT = 8192;

export function decodeBase64(base64) {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function encodeBase64(bytes) {
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    binary += String.fromCharCode.apply(null, bytes.subarray(start, start + CHUNK_BYTE_COUNT));
  }
  return btoa(binary);
}
