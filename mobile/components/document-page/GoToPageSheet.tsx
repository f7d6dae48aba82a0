import { type ReactElement, useState } from "react";
import { Button } from "@/components/common/Button";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";

interface Props {
  visible: boolean;
  pageCount: number;
  onGo: (page: number) => void;
  onClose: () => void;
}

function PageForm({ pageCount, onGo, onClose }: Props): ReactElement {
  const text = useWords().finding;
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState(false);
  const go = (): void => {
    const page = Number(typed);
    const exists = Number.isInteger(page) && page >= 1 && page <= pageCount;
    setRefused(!exists);
    if (!exists) return;
    onGo(page);
    onClose();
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

export function GoToPageSheet(props: Props): ReactElement {
  const words = useWords();
  const { visible, onClose } = props;
  return (
    <Sheet visible={visible} title={words.finding.goToPage} onClose={onClose}>
      <PageForm {...props} />
    </Sheet>
  );
}
