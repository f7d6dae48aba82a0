import { RotateCw, SquareDashed, ZoomIn, ZoomOut } from "lucide-react";
import { type ReactElement, useState } from "react";
import { IconButton } from "@/components/common/IconButton";
import { useWords } from "@/hooks/useWords";
import { clamp } from "@/utils/geometry";

const ZOOMS = [0.5, 0.75, 1, 1.25, 1.5, 2, 3, 4];

export interface ViewSettings {
  zoom: number;
  turns: number;
  marksArea: boolean;
}

interface Props {
  page: number;
  pageCount: number;
  settings: ViewSettings;
  onChange(settings: Partial<ViewSettings>): void;
  onGoTo(page: number): void;
}

export function PageTools({
  page,
  pageCount,
  settings,
  onChange,
  onGoTo,
}: Props): ReactElement {
  const { finding, reading } = useWords();
  const [typed, setTyped] = useState<string>();
  const smaller = ZOOMS.findLast((zoom) => zoom < settings.zoom);
  const larger = ZOOMS.find((zoom) => zoom > settings.zoom);

  function go(): void {
    if (typed) onGoTo(clamp(Number(typed), 1, pageCount));
    setTyped(undefined);
  }

  return (
    <>
      <input
        aria-label={finding.goToPage}
        title={finding.goToPage}
        inputMode="numeric"
        autoComplete="off"
        value={typed ?? page}
        onChange={({ target }) => setTyped(target.value.replace(/\D/g, ""))}
        onFocus={({ target }) => target.select()}
        onBlur={go}
        onKeyDown={({ key }) => key === "Enter" && go()}
        className="field w-10 px-1 py-1 text-center text-xs tabular-nums"
      />
      <span className="mx-1.5 shrink-0 text-xs tabular-nums text-muted">
        / {pageCount}
      </span>
      <IconButton
        icon={ZoomOut}
        label={finding.zoomOut}
        isDisabled={!smaller}
        onPress={() => onChange({ zoom: smaller })}
      />
      <IconButton
        icon={ZoomIn}
        label={finding.zoomIn}
        isDisabled={!larger}
        onPress={() => onChange({ zoom: larger })}
      />
      <IconButton
        icon={RotateCw}
        label={finding.turnPage}
        onPress={() => onChange({ turns: settings.turns + 1 })}
      />
      <IconButton
        icon={SquareDashed}
        label={reading.markArea}
        isOn={settings.marksArea}
        onPress={() => onChange({ marksArea: !settings.marksArea })}
      />
    </>
  );
}
