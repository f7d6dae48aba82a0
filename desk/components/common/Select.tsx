import type { ReactElement } from "react";

interface Props<Value> {
  label: string;
  value: Value;
  options: [value: Value, name: string][];
  error?: string;
  onChange(value: Value): void;
  /** For a place that already says what is chosen. */
  bare?: boolean;
  className?: string;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  error,
  onChange,
  bare,
  className = "",
}: Props<Value>): ReactElement {
  return (
    <label
      className={`flex min-w-0 flex-col gap-1 text-xs font-semibold ${className}`}
    >
      {!bare && label}
      <select
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
        className={`w-full truncate ${bare ? "h-8 rounded-lg bg-transparent px-1 [field-sizing:content] hover:bg-ink/5" : "field h-[2.125rem] aria-[invalid=true]:border-accent"}`}
      >
        {value === "" && <option value="" />}
        {options.map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
      {error && <span className="text-accent-deep">{error}</span>}
    </label>
  );
}
