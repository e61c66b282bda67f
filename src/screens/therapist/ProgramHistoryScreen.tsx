import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { RevisionEntry } from "@/components/programs/RevisionEntry";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import { useProgram } from "@/hooks/programs/programs";
import { useRevisions } from "@/hooks/programs/revisions";
import type { ScreenProps } from "@/navigation/routes";

function ProgramHistoryScreen({
  route,
}: ScreenProps<"ProgramHistory">): ReactElement {
  const { t } = useTranslation();
  const { patientId, programId } = route.params;
  const { data: program } = useProgram(patientId, programId);
  const revisionsQuery = useRevisions(patientId, programId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("programs.history.title")}
          subtitle={program?.title}
        />
      }
    >
      <QueryView
        query={revisionsQuery}
        skeleton={<SkeletonList rowCount={3} style={styles.content} />}
      >
        {(revisions) => (
          <FlatList
            data={revisions}
            keyExtractor={({ version }) => String(version)}
            renderItem={({ item, index }) => (
              <RevisionEntry
                revision={item}
                previousRevision={revisions[index + 1]}
                isLatest={index === 0}
              />
            )}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
});

export { ProgramHistoryScreen };
