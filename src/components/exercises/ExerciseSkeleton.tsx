import type { ReactElement } from "react";

import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { radius } from "@/constants/theme";

function ExerciseSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={240} borderRadius={radius.card} />
      <Skeleton width="65%" height={26} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={140} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

export { ExerciseSkeleton };
