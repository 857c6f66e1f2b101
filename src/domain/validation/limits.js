// The `validation.*` messages in the string catalogue state these values.
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_AGE_YEARS = 50;
export const MAX_MEASUREMENT_MM = 5000;
export const MIN_TRACING_POINTS = 3;
export const MAX_TRACING_POINTS = 5000;
export const MAX_PHOTO_BYTES = 60_000_000;
export const MAX_PHOTO_PIXELS = 64_000_000;
