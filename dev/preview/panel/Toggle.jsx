export function Toggle({label, isOn, onChange}) {
  return (
    <label className="row">
      {label}
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
