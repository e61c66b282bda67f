import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";

import { NotesField } from "./NotesField";

function NotesChip({ error }: { error?: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Chip
        icon="note-sticky"
        label={t("builder.notes.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("builder.notes.title")}
        onClose={closeSheet}
        footer={<Button label={t("common.done")} onPress={closeSheet} />}
      >
        <NotesField error={error} />
      </Sheet>
    </>
  );
}

export { NotesChip };
