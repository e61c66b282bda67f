import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { Tag } from "@/components/ui/Tag";
import { getUnsavedDraft } from "@/context/program-draft-store";
import { useStartProgram } from "@/hooks/builder/start-program";
import { usePatient } from "@/hooks/patients/patient";
import { usePrograms } from "@/hooks/programs/programs";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";

import { InviteContent } from "./InviteContent";
import { PatientCard } from "./PatientCard";

type InviteDetailsProps = { patientId: string };

function InviteDetails({ patientId }: InviteDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const patientQuery = usePatient(patientId);
  const programs = usePrograms(patientId).data;
  const startProgram = useStartProgram();
  // The purpose stays `join` when the patient joins while this screen is open.
  const [purpose] = useState<"join" | "recovery">(
    patientQuery.data?.userId ? "recovery" : "join"
  );

  /** Opens the Programs tab, and the builder above it if there is no work to go back to. */
  function openPrograms(): void {
    navigation.dispatch(
      StackActions.popTo("PatientDetail", { patientId, tab: "programs" })
    );
    const isFirstProgram = !programs?.length && !getUnsavedDraft(patientId);
    if (patientQuery.data && isFirstProgram) startProgram(patientQuery.data);
  }

  return (
    <Screen
      variant="scroll"
      header={
        <ScreenHeader
          variant="close"
          title={t(`patients.invite.${purpose}.title`)}
        />
      }
      footer={
        purpose === "join" && (
          <Button
            label={t("patients.invite.buildProgram")}
            variant="secondary"
            trailingIcon="arrow-right"
            onPress={openPrograms}
          />
        )
      }
    >
      <QueryView
        query={patientQuery}
        skeleton={<SkeletonList rowCount={1} leading="avatar" />}
      >
        {(patient) => (
          <>
            <PatientCard
              name={patient.name}
              detail={t("patients.invite.born", {
                date: formatDate(patient.dob, language, "long"),
              })}
              trailing={
                purpose === "join" && (
                  <Tag
                    label={t("patients.invite.added")}
                    tone="success"
                    icon="check"
                  />
                )
              }
            />
            <InviteContent patient={patient} purpose={purpose} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export { InviteDetails };
