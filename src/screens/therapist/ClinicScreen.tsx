import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ClinicDetails } from "@/components/clinic/ClinicDetails";
import { NoClinicState } from "@/components/clinic/NoClinicState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { useClinic } from "@/hooks/clinic/clinic";

function ClinicScreen(): ReactElement {
  const { t } = useTranslation();
  const clinicQuery = useClinic();

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader title={t("clinic.title")} />}
    >
      <QueryView
        query={clinicQuery}
        skeleton={<SkeletonList rowCount={4} leading="avatar" />}
      >
        {(clinic) =>
          clinic ? <ClinicDetails clinic={clinic} /> : <NoClinicState />
        }
      </QueryView>
    </Screen>
  );
}

export { ClinicScreen };
