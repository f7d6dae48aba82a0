import { type ReactElement, useRef } from "react";
import type { TextInput, TextInputKeyPressEvent } from "react-native";
import { SearchField } from "@/components/common/SearchField";
import { useReportView } from "@/hooks/useReportView";
import { useShortcuts } from "@/hooks/useShortcuts";
import { useWords } from "@/hooks/useWords";
import { setFilter } from "@/services/reports/view";

interface Props {
  checkId: string;
  /** On a laptop, what Enter and ↓ do. It answers whether the keys now belong to the list. */
  onSubmit?: () => boolean;
}

export function FindingSearch({ checkId, onSubmit }: Props): ReactElement {
  const text = useWords().report;
  const { search } = useReportView(checkId);
  const field = useRef<TextInput>(null);
  useShortcuts({ "/": () => field.current?.focus() });
  const onKey = (event: TextInputKeyPressEvent): void => {
    if (!["Enter", "ArrowDown"].includes(event.nativeEvent.key)) return;
    event.preventDefault();
    if (onSubmit?.()) field.current?.blur();
  };
  return (
    <SearchField
      ref={field}
      label={text.search}
      placeholder={text.searchHint}
      value={search}
      onChangeText={(typed) => setFilter(checkId, { search: typed })}
      onKeyPress={onSubmit && onKey}
    />
  );
}
