import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { BODY_REGIONS, EQUIPMENT } from "@/constants/taxonomy";
import type { ExerciseFilters, SourceFilter } from "@/utils/exercise-filters";

import { MultiSelectChip } from "./MultiSelectChip";

type FilterBarProps = {
  filters: ExerciseFilters;
  onChange: (changes: Partial<ExerciseFilters>) => void;
};

const SOURCES: SourceFilter[] = ["all", "builtin", "mine", "clinic"];
const COLLECTIONS = [
  { value: "favorites", icon: "star" },
  { value: "recent", icon: "clock-rotate-left" },
] as const;

function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const hasSource = filters.source !== "all";

  return (
    <ChipRow>
      {COLLECTIONS.map(({ value, icon }) => (
        <Chip
          key={value}
          role="checkbox"
          icon={icon}
          isLabelHidden
          label={t(`library.filters.${value}`)}
          isSelected={filters.collection === value}
          onPress={() =>
            onChange({
              collection: filters.collection === value ? null : value,
            })
          }
        />
      ))}
      <MultiSelectChip
        title={t("library.filters.bodyRegion")}
        options={BODY_REGIONS}
        getLabel={(value) => t(`taxonomy.bodyRegion.${value}`)}
        values={filters.bodyRegions}
        onChange={(bodyRegions) => onChange({ bodyRegions })}
      />
      <MultiSelectChip
        title={t("library.filters.equipment")}
        options={EQUIPMENT}
        getLabel={(value) => t(`taxonomy.equipment.${value}`)}
        values={filters.equipment}
        onChange={(equipment) => onChange({ equipment })}
      />
      <Chip
        label={t(
          hasSource ?
            `library.sources.${filters.source}`
          : "library.filters.source"
        )}
        trailingIcon="chevron-down"
        isSelected={hasSource}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSourceSheetOpen}
        title={t("library.filters.source")}
        options={SOURCES.map((value) => ({
          value,
          label: t(`library.sources.${value}`),
        }))}
        value={filters.source}
        onSelect={(source) => onChange({ source })}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </ChipRow>
  );
}

export { FilterBar };
