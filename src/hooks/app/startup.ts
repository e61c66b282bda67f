import { ReadexPro_400Regular } from "@expo-google-fonts/readex-pro/400Regular";
import { ReadexPro_500Medium } from "@expo-google-fonts/readex-pro/500Medium";
import { ReadexPro_600SemiBold } from "@expo-google-fonts/readex-pro/600SemiBold";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { authActions } from "@/context/auth-store";
import { restoreLanguage } from "@/context/language-preference";

/** Loads what the first screen needs, all of it from the phone. Returns true once loaded. */
function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void Promise.all([
      loadAsync({
        ReadexPro_400Regular,
        ReadexPro_500Medium,
        ReadexPro_600SemiBold,
      }),
      restoreLanguage(),
      authActions.restoreSignIn(),
    ])
      .then(() => setIsReady(true), showBoundary)
      .finally(SplashScreen.hide);
  }, [showBoundary]);

  return isReady;
}

export { useStartup };
