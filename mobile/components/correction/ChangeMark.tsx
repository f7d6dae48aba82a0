import { changeOf, type Finding } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Chip } from "@/components/common/Chip";
import { useWords } from "@/hooks/useWords";

const ICONS = { new: "plus", changed: "edit-2" } as const;

interface Props {
  finding: Finding;
}

/** "New" or "Changed" in a finding's row. */
export function ChangeMark({
  finding,
  className,
}: Props & { className: string }): ReactElement | null {
  const words = useWords();
  const change = changeOf(finding);
  return (
    change && (
      <View className={`max-w-full rounded-2xl bg-paper ${className}`}>
        <Chip
          tone="progress"
          icon={ICONS[change]}
          label={words.terms.marks[change]}
        />
      </View>
    )
  );
}

/** The same on the finding's own screen, where it may appear while the bidder reads. */
export function ChangeBanner({ finding }: Props): ReactElement | null {
  const words = useWords();
  const { marks, categories } = words.terms;
  const text = words.correction;
  const was = finding.previous?.category ?? finding.category;
  const changedHint =
    was === finding.category
      ? text.changedHint
      : `${text.changedHint} ${text.wasUnder({ tab: categories[was].name })}`;
  const change = changeOf(finding);
  return (
    change && (
      <Banner
        key={finding.revision}
        announce
        tone="progress"
        icon={ICONS[change]}
        title={marks[change]}
        message={change === "new" ? text.newHint : changedHint}
      />
    )
  );
}
