import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/common/Card";
import { Bone, GroupOutline, Skeleton } from "@/components/common/Skeleton";

/** Status and flag, the title, then the children above the deadline. */
function TenderOutline({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between">
        <Bone className="h-6 w-28" />
        <Bone className="h-6 w-12" />
      </View>
      <Bone className="h-4 w-full" />
      <Bone className="h-4 w-3/4" />
      {children}
      <Divider />
      <View className="flex-row items-center justify-between py-0.5">
        <Bone className="h-4 w-24" />
        <Bone className="h-3 w-2/5" />
      </View>
    </Card>
  );
}

export function ChecksSkeleton(): ReactElement {
  return (
    <View className="pt-3">
      <Skeleton times={3} gap={12}>
        <TenderOutline>
          <Bone className="h-3 w-1/2" />
          <Bone className="h-3 w-1/4" />
        </TenderOutline>
      </Skeleton>
    </View>
  );
}

export function CheckDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <TenderOutline>
        <Bone className="mt-2 h-2.5 w-1/3" />
        <Bone className="h-3 w-2/3" />
        <Bone className="mt-2 h-2.5 w-1/3" />
        <Bone className="h-3 w-1/4" />
      </TenderOutline>
      <GroupOutline rows={3} />
    </Skeleton>
  );
}
