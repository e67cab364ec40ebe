/** Returns picker options for `values`, labelled from `labels`. */
export function toOptions(labels, values = Object.keys(labels)) {
  return values.map(value => ({value, label: labels[value]}));
}
