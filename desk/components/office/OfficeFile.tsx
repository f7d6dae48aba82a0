import { FileX } from "lucide-react";
import { type ComponentType, type ReactElement, useMemo } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryState } from "@/components/common/QueryState";
import type { DocumentViewProps } from "@/components/documents/viewProps";
import { useOfficeLines } from "@/hooks/queries/useOfficeLines";
import { useWords } from "@/hooks/useWords";
import type { Line } from "@/utils/office/lines";
import { locatorIn } from "@/utils/office/locate";

export interface LoadedViewProps extends DocumentViewProps {
  lines: Line[];
  locate: ReturnType<typeof locatorIn>;
}

interface Props extends DocumentViewProps {
  view: ComponentType<LoadedViewProps>;
}

export function OfficeFile({ view: View, ...props }: Props): ReactElement {
  const { office } = useWords();
  const query = useOfficeLines(props.documentId);
  const locate = useMemo(() => locatorIn(query.data ?? []), [query.data]);
  return (
    <QueryState query={query}>
      {(lines) =>
        lines.length > 0 ? (
          <View
            key={props.documentId}
            {...props}
            lines={lines}
            locate={locate}
          />
        ) : (
          <EmptyState
            icon={FileX}
            title={office.noText}
            hint={office.noTextHint}
          />
        )
      }
    </QueryState>
  );
}
