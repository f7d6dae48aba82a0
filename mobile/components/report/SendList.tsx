import type { Category, Finding } from "@bidcheck/contract";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Sheet } from "@/components/common/Sheet";
import { Hint, Text } from "@/components/common/Text";
import { SendButtons } from "@/components/finding/SendButtons";
import { useCachedReport } from "@/hooks/queries/useReport";
import { useWords } from "@/hooks/useWords";
import { inSameDocument } from "@/services/reports/arrange";
import { fileNameOf } from "@/services/reports/place";
import { shownOn } from "@/services/reports/shown";

interface Props {
  checkId: string;
  category: Category;
  /** Narrows it to this finding's document. */
  documentOf?: Finding;
}

/** This tab's findings and those of all tabs, as they are now. Drawn only while the sheet is open. */
function Scopes({
  checkId,
  category,
  documentOf,
  onSent,
}: Props & { onSent: () => void }): ReactElement[] {
  const words = useWords();
  const { terms, report: text } = words;
  const { data: report } = useCachedReport(checkId);
  const all = (report ? shownOn(words, report) : []).filter(
    (one) => !documentOf || inSameDocument(one, documentOf),
  );
  const onTab = all.filter((one) => one.category === category);
  return [
    { name: terms.categories[category].name, findings: onTab },
    { name: text.allTabs, findings: all },
  ].map(({ name, findings }) => (
    <View
      key={name}
      className="flex-row items-center gap-3 rounded-2xl bg-canvas py-3 pr-3 pl-4"
    >
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Hint>{text.findingCount({ count: findings.length })}</Hint>
      </View>
      <SendButtons
        checkId={checkId}
        findings={findings}
        scope={name}
        onSent={onSent}
      />
    </View>
  ));
}

/** The button and the sheet for sending what the filter shows, of this tab or of all. */
export const SendList = memo(function SendList(props: Props): ReactElement {
  const words = useWords();
  const text = words.report;
  const document = props.documentOf && fileNameOf(words, props.documentOf);
  // Undefined until first opened, so that a list's headings carry no sheets.
  const [open, setOpen] = useState<boolean>();
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="send"
        variant={document ? "bare" : "tile"}
        label={document ? text.sendDocument({ name: document }) : text.send}
        onPress={() => setOpen(true)}
      />
      {open !== undefined && (
        <Sheet visible={open} title={text.sendTitle} onClose={close}>
          {document && <Text variant="label">{document}</Text>}
          <Hint>{text.sendHint}</Hint>
          <Scopes {...props} onSent={close} />
        </Sheet>
      )}
    </>
  );
});
