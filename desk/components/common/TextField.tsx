import type { ReactElement } from "react";
import {
  TextField as AriaTextField,
  FieldError,
  Input,
  Label,
  Text,
  TextArea,
  type TextFieldProps,
} from "react-aria-components";

interface Props extends Omit<TextFieldProps, "className" | "children"> {
  label: string;
  hint?: string;
  error?: string;
  placeholder?: string;
  /** Makes it a text area of at least this many lines, which grows with its text. */
  lines?: number;
  /** For a place that already says what the text is. */
  bare?: boolean;
  className?: string;
  inputClassName?: string;
}

export function TextField({
  label,
  hint,
  error,
  placeholder,
  lines,
  bare,
  className = "",
  inputClassName = "",
  ...rest
}: Props): ReactElement {
  const look = `field w-full data-[invalid]:border-accent ${inputClassName}`;
  return (
    <AriaTextField
      validationBehavior="aria"
      isInvalid={Boolean(error)}
      // Some browsers check spelling on their maker's servers, and keep what was typed for suggestions.
      spellCheck="false"
      autoComplete="off"
      className={`flex min-w-0 flex-col gap-1 text-xs ${className}`}
      {...rest}
    >
      <Label className={bare ? "sr-only" : "font-semibold"}>{label}</Label>
      {lines ? (
        <TextArea
          placeholder={placeholder}
          rows={lines + 1}
          style={{ minHeight: `calc(${lines}lh + 0.875rem)` }}
          className={`${look} max-h-72 supports-[field-sizing:content]:resize-none [field-sizing:content]`}
        />
      ) : (
        <Input placeholder={placeholder} className={look} />
      )}
      {hint && !error && (
        <Text slot="description" className="text-muted">
          {hint}
        </Text>
      )}
      <FieldError className="font-semibold text-accent-deep">
        {error}
      </FieldError>
    </AriaTextField>
  );
}
