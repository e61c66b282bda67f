import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";

type BackButtonProps = {
  variant: "back" | "close";
  /** Defaults to going back in the navigator. */
  onPress?: () => void;
};

function BackButton({ variant, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={variant === "back" ? "chevron-left" : "xmark"}
      label={t(`common.${variant}`)}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

export { BackButton };
