import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Icon, type IconName, IconTile } from "@/components/common/Icon";
import { ProgressBar } from "@/components/common/ProgressBar";
import { Hint, Text } from "@/components/common/Text";
import { colors, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLargeText } from "@/hooks/useLargeText";
import { useWords } from "@/hooks/useWords";
import { removeOfflineCopy } from "@/services/offline";
import type { OfflineCopy } from "@/services/offline/keeper";
import { type Part, partsOf } from "@/services/offline/parts";
import { showToast } from "@/services/toast";
import { formatSize } from "@/utils/formatSize";

interface Look {
  name: "saving" | "saved" | "incomplete";
  icon: IconName;
  tone: Tone;
}

export function lookOf({ state }: OfflineCopy): Look {
  if (state === "saved") return { name: state, icon: "check", tone: "done" };
  return state === "saving"
    ? { name: state, icon: "download-cloud", tone: "progress" }
    : { name: "incomplete", icon: "alert-triangle", tone: "waiting" };
}

/** Only the download tells the true size. */
const USUAL_BYTES: Partial<Record<Part["kind"], number>> = {
  pdf: 100_000,
  page: 200_000,
  largePage: 1_000_000,
  excerpt: 3_000,
};
const MEGABYTE = 1024 * 1024;

const LISTED = [
  ["page", "image"],
  ["excerpt", "align-left"],
  ["pdf", "file-text"],
] as const;

interface Props {
  checkId: string;
  onSave: () => void;
}

/** What saving would fetch. */
export function CopyContents({ checkId, onSave }: Props): ReactElement {
  const words = useWords();
  const text = words.offline;
  const kinds = useMemo(
    () => partsOf(checkId).map(({ kind }) => kind),
    [checkId],
  );
  const bytes = kinds.reduce((sum, kind) => sum + (USUAL_BYTES[kind] ?? 0), 0);
  const size = formatSize(words, Math.ceil(bytes / MEGABYTE) * MEGABYTE);
  return (
    <>
      <Text>{text.purpose}</Text>
      <View className="gap-3 rounded-2xl bg-canvas p-4">
        {LISTED.filter(([kind]) => kinds.includes(kind)).map(([kind, icon]) => (
          <View key={kind} accessible className="flex-row items-center gap-3">
            <Icon name={icon} color={colors.muted} />
            <Text className="flex-1">{text.parts[kind]}</Text>
            <Text variant="label">
              {kinds.filter((one) => one === kind).length}
            </Text>
          </View>
        ))}
      </View>
      <Hint>{text.estimate({ size })}</Hint>
      <Button icon="download-cloud" label={text.save} onPress={onSave} />
    </>
  );
}

/** How far the saving has got, and what to do about it. */
export function CopyStatus({
  checkId,
  copy,
  onSave,
}: Props & { copy: OfflineCopy }): ReactElement {
  const words = useWords();
  const text = words.offline;
  const { state, progress, leftOut } = copy;
  const { name, icon, tone } = lookOf(copy);
  const size = formatSize(words, copy.bytes);
  const percent = String(Math.floor(progress * 100));
  const layout = useLargeText() ? "" : "flex-row items-center";
  useAnnouncement(text.states[name]);
  const remove = (): Promise<void> =>
    removeOfflineCopy(checkId).catch(() =>
      showToast(({ errors }) => errors.other),
    );
  return (
    <>
      <View className="gap-3 rounded-2xl bg-canvas p-4">
        <View className={`gap-3 ${layout}`}>
          <IconTile name={icon} tone={tone} />
          <View className="shrink">
            <View role="status">
              <Text variant="label">{text.states[name]}</Text>
            </View>
            <Hint>
              {state === "saved"
                ? text.size({ size })
                : text.progress({ percent, size })}
            </Hint>
          </View>
        </View>
        {state !== "saved" && (
          <ProgressBar value={progress} label={text.title} tone={tone} />
        )}
      </View>
      <Text>{text.hints[state]}</Text>
      {leftOut > 0 && <Hint>{text.leftOut({ count: leftOut })}</Hint>}
      {name === "incomplete" && (
        <Button icon="refresh-cw" label={words.common.retry} onPress={onSave} />
      )}
      <Button
        variant="quiet"
        label={state === "saving" ? text.stop : text.remove}
        onPress={remove}
      />
    </>
  );
}
