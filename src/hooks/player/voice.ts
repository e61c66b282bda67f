import { useEffect, useState } from "react";

import { hasVoice } from "@/device/speech";
import { useIsForeground } from "@/hooks/app/foreground";
import { useLanguage } from "@/i18n/language";

/** Whether the phone can speak the app's language. Undefined until the phone has answered. */
function useHasVoice(): boolean | undefined {
  const language = useLanguage();
  const isForeground = useIsForeground();
  const [isAvailable, setIsAvailable] = useState<boolean>();

  // The patient may return from the system settings with a newly installed voice.
  useEffect(() => {
    if (isForeground) void hasVoice(language).then(setIsAvailable);
  }, [language, isForeground]);

  return isAvailable;
}

export { useHasVoice };
