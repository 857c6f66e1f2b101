const SIGNATURE_BYTE_COUNT = 12;

/** Each pattern matches the file's first bytes, read as Latin-1. */
const SIGNATURES = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  webp: /^RIFF[^]{4}WEBP/,
  heic: /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/,
};

/** Returns 'jpg', 'png', 'webp', 'heic' or null. A picked file's name can be wrong. */
export function detectImageFormat(firstBytes) {
  const signature = String.fromCharCode(...firstBytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return Object.keys(SIGNATURES).find(format => SIGNATURES[format].test(signature)) ?? null;
}
