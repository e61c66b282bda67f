import { useFeedbackReplacement } from "@/hooks/feedback/feedback-replacement";
import { useReminderSync } from "@/hooks/reminders/reminder-sync";
import { useLiveUpdates } from "@/hooks/sync/live-updates";
import { useLocaleSync } from "@/hooks/sync/locale-sync";
import { useOutboxDelivery } from "@/hooks/sync/outbox-delivery";
import { usePatientPrefetch } from "@/hooks/sync/patient-prefetch";

/** A patient's background work. As a leaf, its updates re-render no screen. */
function PatientSync(): null {
  useFeedbackReplacement();
  useLiveUpdates();
  useLocaleSync();
  useOutboxDelivery();
  usePatientPrefetch();
  useReminderSync();
  return null;
}

export { PatientSync };
