import * as SplashScreen from "expo-splash-screen";
import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { RootView } from "@/components/app/RootView";
import { ConfirmDialogHost } from "@/components/ui/ConfirmDialogHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { reportError, reportFatalError } from "@/device/error-reporting";
import { setDevice, type DeviceServices } from "@/device/services";
import { useStartup } from "@/hooks/app/startup";
import { useConnectionMonitor } from "@/hooks/sync/connection-monitor";
import { RootNavigator } from "@/navigation/RootNavigator";
import { CrashScreen } from "@/screens/common/CrashScreen";

function AppContent(): ReactElement | null {
  const isReady = useStartup();
  useConnectionMonitor();

  if (!isReady) return null;
  return (
    <>
      <RootNavigator />
      <ToastHost />
      <ConfirmDialogHost />
    </>
  );
}

function App(): ReactElement {
  return (
    <RootView>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
        <AppContent />
      </ErrorBoundary>
    </RootView>
  );
}

/** React bypasses the global handler: an uncaught render error would crash with its message. */
function GuardedApp(): ReactElement {
  return (
    <ErrorBoundary fallback={null} onError={reportFatalError}>
      <App />
    </ErrorBoundary>
  );
}

/** Returns the root component, which runs on `services`. */
function createApp(services: DeviceServices): ComponentType {
  setDevice(services);
  services.crashReporter.installHandlers();
  void SplashScreen.preventAutoHideAsync();
  return GuardedApp;
}

export { createApp };
