import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "@/api/connection";
import { setDefaultLanguage } from "@/context/language-preference";
import { useUser } from "@/context/user-context";
import { getLocale } from "@/device/locale";
import { useUpdateMe } from "@/hooks/account/me";
import { useIsForeground } from "@/hooks/app/foreground";
import { useLanguage } from "@/i18n/language";

/** Keeps the account's language and time zone equal to the phone's. */
function useLocaleSync(): void {
  const user = useUser();
  const { mutate: updateMe } = useUpdateMe();
  const language = useLanguage();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const syncLocale = useEffectEvent(async (): Promise<void> => {
    await setDefaultLanguage(user.language);
    const locale = getLocale();
    if (locale.language !== user.language || locale.timeZone !== user.timeZone)
      updateMe(locale);
  });

  useEffect(() => {
    if (isForeground && isOnline) void syncLocale();
  }, [language, isForeground, isOnline]);
}

export { useLocaleSync };
