import type { ReactElement } from "react";
import { type Control, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import type { FeedbackAnswers } from "@/utils/feedback-form";

type MissingScoreNoticeProps = { control: Control<FeedbackAnswers> };

/** Names a missing score beside the Send button, since its field may be scrolled out of view. */
function MissingScoreNotice({
  control,
}: MissingScoreNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  if (!errors.pain && !errors.difficulty) return null;
  return (
    <AppText variant="label" color="danger" align="center">
      {t(`today.feedback.${errors.pain ? "pain" : "difficulty"}.missing`)}
    </AppText>
  );
}

export { MissingScoreNotice };
