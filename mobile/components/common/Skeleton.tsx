import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { Card, Divider } from "./Card";
import { Pulse } from "./Pulse";

/** Where a line of text, a chip or an icon will be. */
export function Bone({ className }: { className: string }): ReactElement {
  return <View className={`rounded-xl bg-hairline ${className}`} />;
}

interface Props {
  children: ReactNode;
  /** How often the children are drawn. */
  times?: number;
  gap?: number;
}

/** Wraps the outline of content that has never been loaded. */
export function Skeleton({
  children,
  times = 1,
  gap = 16,
}: Props): ReactElement {
  const words = useWords();
  return (
    <View accessible role="progressbar" aria-label={words.common.loading}>
      <Pulse to={0.5} durationMs={800}>
        <View style={{ gap }}>
          {[...Array(times).keys()].map((key) => (
            <Fragment key={key}>{children}</Fragment>
          ))}
        </View>
      </Pulse>
    </View>
  );
}

/** The outline of a `Group` of rows. */
export function GroupOutline({ rows }: { rows: number }): ReactElement {
  return (
    <View className="gap-3 pt-1.5">
      <Bone className="mx-1 h-3 w-28" />
      <Card flush>
        {[...Array(rows).keys()].map((row) => (
          <Fragment key={row}>
            {row > 0 && <Divider />}
            <View className="flex-row items-center gap-3 p-4">
              <Bone className="h-9 w-9" />
              <View className="flex-1 gap-2">
                <Bone className="h-4 w-1/2" />
                <Bone className="h-3 w-4/5" />
              </View>
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

export function GroupSkeleton({ rows }: { rows: number }): ReactElement {
  return (
    <Skeleton>
      <GroupOutline rows={rows} />
    </Skeleton>
  );
}
