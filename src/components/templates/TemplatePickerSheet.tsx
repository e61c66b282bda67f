import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { SearchableChoices } from "@/components/programs/SearchableChoices";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { useTemplates } from "@/hooks/programs/templates";

import { TemplateCard } from "./TemplateCard";

type Template = Schemas["Template"];

type TemplatePickerSheetProps = {
  isOpen: boolean;
  onSelect: (template: Template) => void;
  onClose: () => void;
};

function TemplatePickerSheet({
  isOpen,
  onSelect,
  onClose,
}: TemplatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const templatesQuery = useTemplates();

  function renderTemplate(template: Template): ReactElement {
    return (
      <TemplateCard
        key={template.id}
        template={template}
        onPress={() => {
          onClose();
          onSelect(template);
        }}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t("templates.choose")} onClose={onClose}>
      <QueryView
        query={templatesQuery}
        skeleton={<SkeletonList rowCount={3} leading="thumbnail" />}
      >
        {(templates) =>
          templates.length === 0 ?
            <EmptyState
              illustration="program"
              title={t("templates.empty.title")}
              message={t("templates.empty.message")}
            />
          : <SearchableChoices
              choices={templates}
              getName={({ title }) => title}
              placeholder={t("templates.search")}
              noMatchesMessage={t("templates.noMatches")}
            >
              {(matches) => matches.map(renderTemplate)}
            </SearchableChoices>
        }
      </QueryView>
    </Sheet>
  );
}

export { TemplatePickerSheet };
