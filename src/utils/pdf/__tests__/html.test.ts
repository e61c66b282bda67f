import { html } from "../html";

it.each([
  ["escapes text", '<b title="x">&', "&lt;b title=&quot;x&quot;&gt;&amp;"],
  ["keeps nested markup", html`<b>${"<"}</b>`, "<b>&lt;</b>"],
  ["joins an array", [1, ["<"]], "1&lt;"],
  ["keeps zero", 0, "0"],
  ["drops false and null", [false, null], ""],
])("%s", (_description, value, expected) => {
  expect(html`${value}`.markup).toBe(expected);
});
