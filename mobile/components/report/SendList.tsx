import type { Words } from "@bidcheck/catalogue";
import type { Category, Finding } from "@bidcheck/contract";
import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Sheet } from "@/components/common/Sheet";
import { Hint, Text } from "@/components/common/Text";
import { SendButtons } from "@/components/finding/SendButtons";
import { useWords } from "@/hooks/useWords";
import { inSameDocument } from "@/services/reports/arrange";
import { fileNameOf } from "@/services/reports/place";
import { cachedReport } from "@/services/reports/query";
import { shownOn } from "@/services/reports/shown";

interface Props {
  checkId: string;
  category: Category;
  /** Narrows it to this finding's document. */
  documentOf?: Finding;
}

/** Of one tab, or of all. */
type Scope = { tab?: Category; findings: Finding[] };

function scopesOf(
  words: Words,
  { checkId, category, documentOf }: Props,
): Scope[] {
  const report = cachedReport(checkId);
  const all = (report ? shownOn(words, report) : []).filter(
    (one) => !documentOf || inSameDocument(one, documentOf),
  );
  const onTab = all.filter((one) => one.category === category);
  return [{ tab: category, findings: onTab }, { findings: all }];
}

/** The button and the sheet for sending what the filter shows, of this tab or of all. */
export const SendList = memo(function SendList(props: Props): ReactElement {
  const words = useWords();
  const { terms, report: text } = words;
  const nameOf = (tab?: Category): string =>
    tab ? terms.categories[tab].name : text.allTabs;
  const document = props.documentOf && fileNameOf(words, props.documentOf);
  const [scopes, setScopes] = useState<Scope[]>();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        icon="send"
        variant={document ? "bare" : "tile"}
        label={document ? text.sendDocument({ name: document }) : text.send}
        onPress={() => {
          setScopes(scopesOf(words, props));
          setOpen(true);
        }}
      />
      {scopes && (
        <Sheet visible={open} title={text.sendTitle} onClose={close}>
          {document && <Text variant="label">{document}</Text>}
          <Hint>{text.sendHint}</Hint>
          {scopes.map(({ tab, findings }) => (
            <View
              key={tab ?? "all"}
              className="flex-row items-center gap-3 rounded-2xl bg-canvas py-3 pr-3 pl-4"
            >
              <View className="flex-1">
                <Text variant="label">{nameOf(tab)}</Text>
                <Hint>{text.findingCount({ count: findings.length })}</Hint>
              </View>
              <SendButtons
                checkId={props.checkId}
                findings={findings}
                scope={nameOf(tab)}
                onSent={close}
              />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
});
