import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TemplateCard } from "@/components/templates/TemplateCard";
import { TemplateSheets } from "@/components/templates/TemplateSheets";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { useTemplates } from "@/hooks/programs/templates";
import type { ScreenProps } from "@/navigation/routes";

function TemplatesScreen({
  navigation,
}: ScreenProps<"Templates">): ReactElement {
  const { t } = useTranslation();
  const templatesQuery = useTemplates();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTemplate = templatesQuery.data?.find(
    ({ id }) => id === selectedId
  );

  const emptyState = (
    <EmptyState
      illustration="program"
      title={t("templates.empty.title")}
      message={t("templates.empty.message")}
      action={{
        label: t("templates.empty.action"),
        onPress: () =>
          navigation.popTo("TherapistTabs", { screen: "Patients" }),
      }}
    />
  );

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader title={t("templates.title")} />}
    >
      <QueryView
        query={templatesQuery}
        skeleton={<SkeletonList leading="thumbnail" />}
      >
        {(templates) =>
          templates.length === 0 ?
            emptyState
          : templates.map((template) => (
              <TemplateCard
                key={template.id}
                template={template}
                onPress={() => setSelectedId(template.id)}
              />
            ))
        }
      </QueryView>
      {selectedTemplate && (
        <TemplateSheets
          template={selectedTemplate}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}

export { TemplatesScreen };
