import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "@/hooks/theme/colors";

function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t("common.dismiss")}
      accessibilityHint={t("common.close")}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

export { SheetBackdrop };
