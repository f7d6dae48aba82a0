import type { ReactElement } from "react";
import { View } from "react-native";
import { strings } from "@/constants/strings";
import { Card } from "./Card";
import { Pulse } from "./Pulse";

function Bone({ className }: { className: string }): ReactElement {
  return <View className={`rounded-full bg-hairline ${className}`} />;
}

/** Cards in outline, for content that has never been loaded. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={strings.common.loading}>
      <Pulse to={0.5} durationMs={800}>
        <View className="gap-3">
          {[...Array(cards).keys()].map((card) => (
            <Card key={card} className="gap-3">
              <Bone className="h-6 w-28" />
              <Bone className="h-4 w-full" />
              <Bone className="h-4 w-3/4" />
              <Bone className="mt-1 h-3 w-1/2" />
            </Card>
          ))}
        </View>
      </Pulse>
    </View>
  );
}
