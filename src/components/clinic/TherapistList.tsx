import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ColleagueActionSheet } from "@/components/clinic/ColleagueActionSheet";
import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { Tag } from "@/components/ui/Tag";
import { useUser } from "@/context/user-context";

type Therapist = Schemas["ClinicTherapist"];
type TherapistListProps = { therapists: Therapist[]; isAdmin: boolean };

function TherapistList({
  therapists,
  isAdmin,
}: TherapistListProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [selectedColleague, setSelectedColleague] = useState<Therapist | null>(
    null
  );

  return (
    <>
      <ListSection
        title={t("clinic.therapists")}
        footnote={t("clinic.privacyNote")}
      >
        {therapists.map((therapist) => {
          const isSelf = therapist.id === user.id;
          return (
            <ListRow
              key={therapist.id}
              leading={
                <Avatar
                  name={therapist.displayName}
                  tone={isSelf ? "accent" : "neutral"}
                />
              }
              title={therapist.displayName}
              tag={
                therapist.isClinicAdmin && (
                  <Tag tone="info" label={t("clinic.admin")} />
                )
              }
              subtitle={therapist.profession}
              trailing={isSelf ? <Tag label={t("clinic.you")} /> : undefined}
              onPress={
                isAdmin && !isSelf ?
                  (): void => setSelectedColleague(therapist)
                : undefined
              }
            />
          );
        })}
      </ListSection>
      {selectedColleague && (
        <ColleagueActionSheet
          colleague={selectedColleague}
          onClose={() => setSelectedColleague(null)}
        />
      )}
    </>
  );
}

export { TherapistList };
