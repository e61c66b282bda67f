import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { QueryView } from "@/components/ui/QueryView";
import { SegmentedTabs } from "@/components/ui/SegmentedTabs";
import { Skeleton } from "@/components/ui/Skeleton";
import { SkeletonGroup } from "@/components/ui/SkeletonGroup";
import { spacing } from "@/constants/theme";
import {
  type AdherenceDayCount,
  useAdherence,
} from "@/hooks/feedback/adherence";

import { ProgressChart } from "./ProgressChart";

type ChartCardProps = {
  patientId: string;
  dayCount: AdherenceDayCount;
  onChangeDayCount: (dayCount: AdherenceDayCount) => void;
};

const DAY_COUNTS = [7, 30, 90] as const;

function ChartCard({
  patientId,
  dayCount,
  onChangeDayCount,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const adherenceQuery = useAdherence(patientId, dayCount);

  return (
    <Card style={styles.card}>
      <SegmentedTabs
        role="radio"
        label={t("progress.range")}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t("common.dayCount", { count }),
        }))}
        value={dayCount}
        onChange={onChangeDayCount}
      />
      <QueryView
        query={adherenceQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={340} />
          </SkeletonGroup>
        }
      >
        {(adherence) => <ProgressChart adherence={adherence} />}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

export { ChartCard };
