import type { ReactElement } from "react";

import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";

type OptionRowProps = Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "isDisabled"
> & {
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
};

function OptionRow({
  role,
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <CheckIndicator
          isChecked={isSelected}
          shape={role === "radio" ? "circle" : "square"}
        />
      }
    />
  );
}

export { OptionRow };
