import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { InboxRow } from "@/components/messages/InboxRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { spacing } from "@/constants/theme";
import { useToday } from "@/hooks/app/today";
import { useThreads } from "@/hooks/messages/threads";

function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const threadsQuery = useThreads();
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = threadsQuery;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  const emptyState = (
    <EmptyState
      illustration="messages"
      title={t("messages.empty.title")}
      message={t("messages.inbox.emptyMessage")}
      action={{
        label: t("messages.inbox.openPatients"),
        onPress: () =>
          navigation.navigate("TherapistTabs", { screen: "Patients" }),
      }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader variant="large" title={t("navigation.messages")} />}
    >
      <QueryView
        query={threadsQuery}
        skeleton={<SkeletonList leading="avatar" style={styles.list} />}
      >
        {(threads) => (
          <FlatList
            data={threads}
            keyExtractor={({ patientId }) => patientId}
            renderItem={({ item }) => <InboxRow thread={item} today={today} />}
            ListEmptyComponent={emptyState}
            ListFooterComponent={
              isFetchingNextPage ?
                <SkeletonList leading="avatar" rowCount={1} />
              : null
            }
            onEndReached={loadNextPage}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
});

export { InboxScreen };
