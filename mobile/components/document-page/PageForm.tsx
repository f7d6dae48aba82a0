import { type ReactElement, useState } from "react";
import { Button } from "@/components/common/Button";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";

interface Props {
  pageCount: number;
  onGo: (page: number) => void;
}

export function PageForm({ pageCount, onGo }: Props): ReactElement {
  const text = useWords().finding;
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState(false);
  const go = (): void => {
    const page = Number(typed);
    const exists = Number.isInteger(page) && page >= 1 && page <= pageCount;
    setRefused(!exists);
    if (exists) onGo(page);
  };
  return (
    <>
      <TextField
        autoFocus
        label={text.pageNumber}
        hint={text.pageRange({ total: pageCount })}
        error={refused ? text.pageRange({ total: pageCount }) : undefined}
        inputMode="numeric"
        enterKeyHint="go"
        blurOnSubmit={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={go}
      />
      <Button label={text.showPage} onPress={go} />
    </>
  );
}
