import { useLiveUpdates } from "@/hooks/sync/live-updates";
import { useLocaleSync } from "@/hooks/sync/locale-sync";
import { useOutboxDelivery } from "@/hooks/sync/outbox-delivery";
import { useTherapistPrefetch } from "@/hooks/sync/therapist-prefetch";

/** A therapist's background work. As a leaf, its updates re-render no screen. */
function TherapistSync(): null {
  useLiveUpdates();
  useLocaleSync();
  useOutboxDelivery();
  useTherapistPrefetch();
  return null;
}

export { TherapistSync };
