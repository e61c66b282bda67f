import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { spacing } from "@/constants/theme";
import { useRevisions } from "@/hooks/programs/revisions";

import { RevisionSummary } from "./RevisionSummary";

type RecentRevisionsProps = { patientId: string; programId: string };

const SHOWN_REVISION_COUNT = 2;

/** The latest versions once they have loaded, and a link to the screen that has them all. */
function RecentRevisions({
  patientId,
  programId,
}: RecentRevisionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: revisions = [] } = useRevisions(patientId, programId);

  return (
    <ListSection title={t("programs.history.title")}>
      {revisions.slice(0, SHOWN_REVISION_COUNT).map((revision, index) => (
        <View key={revision.version} style={styles.revision}>
          <RevisionSummary
            revision={revision}
            previousRevision={revisions[index + 1]}
          />
        </View>
      ))}
      <ListRow
        icon="clock-rotate-left"
        title={t("programs.history.showAll")}
        onPress={() =>
          navigation.navigate("ProgramHistory", { patientId, programId })
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  revision: { paddingVertical: spacing.md },
});

export { RecentRevisions };
