/** Returns what a visitor must change, from the stored `error` of a refused request. */
export function getRefusalMessage({fieldErrors, message}) {
  return Object.values(fieldErrors).join('. ') || message;
}
