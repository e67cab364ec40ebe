/** Returns "1 lead" or "1,248 leads". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Returns "6.6 kW", or null when the size is unknown. */
export function formatSystemSize(systemSizeKw) {
  return systemSizeKw === null ? null : `${Number(systemSizeKw.toFixed(2))} kW`;
}

/** Returns the non-empty `parts` separated by middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
