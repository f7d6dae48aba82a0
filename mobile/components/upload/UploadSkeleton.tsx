import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { Bone, GroupOutline, Skeleton } from "@/components/common/Skeleton";

export function UploadSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3">
        <Bone className="h-5 w-2/3" />
        <Bone className="h-3 w-full" />
      </Card>
      <GroupOutline rows={3} />
    </Skeleton>
  );
}
