/** `options` is a list of `{value, label}`. */
export function SegmentedControl({label, options, value, onChange}) {
  return (
    <div className="segmented-control" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}
