import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/common/Card";
import { Bone, Skeleton } from "@/components/common/Skeleton";

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton gap={10}>
      <Bone className="h-12 w-full" />
      <View className="flex-row gap-2">
        <Bone className="h-8 w-28" />
        <Bone className="h-8 w-32" />
      </View>
      {[1, 2, 3, 4, 5].map((row) => (
        <Card key={row} className="flex-row gap-4">
          <Bone className="h-6 w-6" />
          <View className="flex-1 gap-2.5 pt-1">
            <Bone className="h-4 w-11/12" />
            <Bone className="h-4 w-1/2" />
            <Bone className="h-3 w-2/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
