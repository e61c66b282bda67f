import { useNavigation } from "@react-navigation/native";
import { differenceInYears } from "date-fns/differenceInYears";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { spacing } from "@/constants/theme";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { parseCalendarDate } from "@/utils/calendar-date";

import { AccessSection } from "./AccessSection";
import { ArchiveButton } from "./ArchiveButton";
import { PatientCard } from "./PatientCard";
import { RestoreButton } from "./RestoreButton";

type PatientProfileProps = { patient: Schemas["Patient"] };

/** The Profile tab of Patient detail. */
function PatientProfile({ patient }: PatientProfileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, name, dob, email, phone, today, archivedOn } = patient;
  const age = differenceInYears(
    parseCalendarDate(today),
    parseCalendarDate(dob)
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {archivedOn !== null && (
        <>
          <Banner
            tone="neutral"
            icon="box-archive"
            message={t("patients.profile.archivedOn", {
              date: formatDate(archivedOn, language),
            })}
          />
          <RestoreButton patient={patient} />
        </>
      )}
      <PatientCard
        name={name}
        detail={t("patients.profile.age", { age })}
        trailing={
          <IconButton
            icon="pen"
            variant="secondary"
            label={t("patients.profile.edit")}
            onPress={() =>
              navigation.navigate("EditPatient", { patientId: id })
            }
          />
        }
      />
      <ListSection>
        <ListRow
          icon="cake-candles"
          title={t("patients.form.dob")}
          subtitle={formatDate(dob, language, "long")}
        />
        {email !== null && (
          <ListRow
            icon="envelope"
            title={t("patients.form.email")}
            subtitle={email}
          />
        )}
        {phone !== null && (
          <ListRow
            icon="phone"
            title={t("patients.form.phone")}
            subtitle={phone}
          />
        )}
        <ListRow
          icon="language"
          title={t("patients.form.language")}
          subtitle={t(`common.languages.${patient.language}`)}
        />
      </ListSection>
      {archivedOn === null && (
        <>
          <AccessSection patient={patient} />
          <ArchiveButton patient={patient} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
});

export { PatientProfile };
