import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { OptionSheet } from "@/components/ui/OptionSheet";

type OptionChipProps<Value> = {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
};

/** Shows the selected option, and opens a sheet of all `options`. */
function OptionChip<Value extends string>(
  props: OptionChipProps<Value>
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    props.options.find(({ value }) => value === props.value)?.label ??
    props.title;

  return (
    <>
      <Chip
        label={label}
        aria-label={t("pdf.options.selection", {
          name: props.title,
          value: label,
        })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export { OptionChip };
