import { useState, type ReactElement } from "react";

import {
  MultiSelectSheet,
  type MultiSelectProps,
} from "@/components/exercises/MultiSelectSheet";
import { Chip } from "@/components/ui/Chip";

/** Shows its title, its one selected value, or its title with the number of selected values. */
function MultiSelectChip<Value extends string>(
  props: MultiSelectProps<Value>
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, values, getLabel } = props;

  function getChipLabel(): string {
    if (values.length > 1) return `${title} · ${values.length}`;
    return values[0] ? getLabel(values[0]) : title;
  }

  return (
    <>
      <Chip
        label={getChipLabel()}
        trailingIcon="chevron-down"
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <MultiSelectSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export { MultiSelectChip };
