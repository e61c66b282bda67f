import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/SkeletonList";

/** Shown after a sign-in until the user has loaded. Later launches read the user from the cache. */
function AccountLoadingScreen({
  query,
}: {
  query: UseQueryResult;
}): ReactElement {
  return (
    <Screen variant="scroll">
      <QueryView query={query} skeleton={<SkeletonList />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export { AccountLoadingScreen };
