import { type ReactElement, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, View } from "react-native";

import type { HtmlViewProps } from "@/device/HtmlView";

const MESSAGE_BRIDGE = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
  document.currentScript.remove();
</script>`;

/** An iframe that, like a phone's web view, scales the document's viewport to its own width. */
function HtmlView({ html, label, onMessage }: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  const viewportWidth = Number(/content="width=(\d+)"/.exec(html)?.[1]);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <View
      style={{ flex: 1, overflow: "hidden" }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {!!layout?.width && (
        <iframe
          ref={frameRef}
          title={label}
          srcDoc={html.replace("</head>", `${MESSAGE_BRIDGE}</head>`)}
          style={{
            position: "absolute",
            left: 0,
            width: viewportWidth,
            height: (layout.height * viewportWidth) / layout.width,
            border: 0,
            transform: `scale(${layout.width / viewportWidth})`,
            transformOrigin: "top left",
          }}
        />
      )}
    </View>
  );
}

export { HtmlView };
