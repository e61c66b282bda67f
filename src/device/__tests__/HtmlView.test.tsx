import { fireEvent, render, screen } from "@testing-library/react-native";

import { HtmlView } from "../HtmlView";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

function renderWebView(callbacks) {
  render(<HtmlView html="<p>Page</p>" label="Preview" {...callbacks} />);
  return screen.getByLabelText("Preview");
}

it("passes on the text of the document's message", () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), "message", {
    nativeEvent: { data: "{}" },
  });

  expect(onMessage).toHaveBeenCalledWith("{}");
});

it.each(["contentProcessDidTerminate", "renderProcessGone"])(
  "reports the event %s as a termination",
  (eventName) => {
    const onTerminate = jest.fn();

    fireEvent(renderWebView({ onTerminate }), eventName);

    expect(onTerminate).toHaveBeenCalledTimes(1);
  }
);

it("ignores the system's font scale", () => {
  expect(renderWebView()).toHaveProp("textZoom", 100);
});
