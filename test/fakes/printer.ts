import { createElement } from "react";
import { View } from "react-native";

function HtmlView({ label, ...props }) {
  return createElement(View, { "aria-label": label, ...props });
}

function createPrinter() {
  return {
    HtmlView,
    printPdf: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
  };
}

export { createPrinter };
