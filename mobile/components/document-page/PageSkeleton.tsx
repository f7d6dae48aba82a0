import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Bone, Skeleton } from "@/components/common/Skeleton";

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card flush className="gap-8 px-8 py-12">
        <Bone className="h-4 w-1/2 self-center" />
        {[1, 2, 3].map((paragraph) => (
          <View key={paragraph} className="gap-3">
            <Bone className="h-2.5 w-full" />
            <Bone className="h-2.5 w-full" />
            <Bone className="h-2.5 w-full" />
            <Bone className="h-2.5 w-3/5" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
