import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { getTextDirection } from "@/utils/text-direction";

type UserTextProps = Omit<AppTextProps, "children" | "direction"> & {
  children: string;
};

/**
 * Text that a user typed, in the direction of its own script. Names and titles align with the
 * layout; pass `align="natural"` for a paragraph. Text without letters, such as a phone number,
 * runs left to right.
 */
function UserText(props: UserTextProps): ReactElement {
  return <AppText {...props} direction={getTextDirection(props.children)} />;
}

export { UserText };
