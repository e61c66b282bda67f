import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

import { adaptBrowser } from "./browser-adapters";
import { loadStoredFiles } from "./stand-ins/file-storage";

async function startPreview(): Promise<void> {
  adaptBrowser();
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadStoredFiles(),
  ]);

  // Skia reads CanvasKit on import, so the app is imported once that has loaded.
  const { PreviewApp } = await import("./PreviewApp");
  registerRootComponent(PreviewApp);
}

void startPreview();
