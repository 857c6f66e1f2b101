// Leaves room for a suffix in the 255 bytes that file systems allow, at 4 bytes per character.
const MAX_CHARACTER_COUNT = 40;
// Reserved on some file system, or decoded as URI syntax by the PDF viewer or the share sheet.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}\p{Bidi_Control}\s]+/gu;

/** Returns the part of a fitter's `text` that can start a file name. It may be empty. */
export function toSafeFileName(text) {
  const safeText = text.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  return [...safeText].slice(0, MAX_CHARACTER_COUNT).join('').trim();
}
