import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { UserText } from "@/components/ui/UserText";

type TherapistNoteProps = { note: string | null };

function TherapistNote({ note }: TherapistNoteProps): ReactElement | null {
  const { t } = useTranslation();

  if (!note) return null;
  return (
    <Card>
      <AppText variant="label" color="textMuted">
        {t("today.item.therapistNote")}
      </AppText>
      <UserText align="natural">{note}</UserText>
    </Card>
  );
}

export { TherapistNote };
