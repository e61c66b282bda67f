import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

type HtmlViewProps = {
  html: string;
  label: string;
  /** Receives what the document passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Runs when the system ends the web view's process, which leaves the view blank. */
  onTerminate: () => void;
};

function HtmlView({
  html,
  label,
  onMessage,
  onTerminate,
}: HtmlViewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      // react-native-webview requires this for an HTML source.
      originWhitelist={["*"]}
      // Android would otherwise apply the system's font scale.
      textZoom={100}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});

export type { HtmlViewProps };
export { HtmlView };
