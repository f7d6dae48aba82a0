import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Bone, Skeleton } from "@/components/common/Skeleton";

export function FindingSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-1">
        <Bone className="h-6 w-28" />
        <Bone className="h-5 w-11/12" />
      </View>
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Bone className="h-9 w-9" />
          <View className="flex-1 gap-2">
            <Bone className="h-3 w-1/2" />
            <Bone className="h-3 w-16" />
          </View>
        </View>
        <View className="gap-2.5 border-l-[3px] border-l-hairline py-1 pl-3.5">
          <Bone className="h-4 w-full" />
          <Bone className="h-4 w-2/3" />
        </View>
      </Card>
      <Card className="gap-2.5">
        <Bone className="h-3 w-32" />
        <Bone className="h-4 w-full" />
        <Bone className="h-4 w-3/4" />
      </Card>
    </Skeleton>
  );
}
