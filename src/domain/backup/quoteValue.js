const MAX_QUOTED_LENGTH = 40;

/** Returns `value` as JSON, shortened for a message. */
export function quoteValue(value) {
  const json = JSON.stringify(value);
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}
