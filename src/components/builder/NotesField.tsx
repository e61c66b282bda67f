import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/TextField";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";

/** Reads its text from the store, because a prop would reach the sheet one render late. */
function NotesField({ error }: { error?: string }): ReactElement {
  const { t } = useTranslation();
  const notes = useOpenDraft((draft) => draft.notes);

  return (
    <TextField
      multiline
      isOptional
      label={t("builder.notes.label")}
      hint={t("builder.notes.hint")}
      error={error}
      value={notes}
      onChangeText={(text) => draftActions.updateDraft({ notes: text })}
    />
  );
}

export { NotesField };
