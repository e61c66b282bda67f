import { clampOffset, fitSize, scaleAround } from "@/utils/zoom";

const VIEWPORT = { width: 400, height: 800 };

it.each([
  [
    { width: 1600, height: 1200 },
    { width: 400, height: 300 },
  ],
  [
    { width: 100, height: 400 },
    { width: 200, height: 800 },
  ],
])("fits %j into the viewport as %j", (content, expected) => {
  expect(fitSize(content, VIEWPORT)).toEqual(expected);
});

it("keeps the content under the focal point in place", () => {
  expect(scaleAround({ scale: 1, x: 0, y: 0 }, 2, { x: 100, y: -50 })).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it("stops panning at the edges of the content", () => {
  expect(
    clampOffset(
      { scale: 3, x: 900, y: -900 },
      { width: 400, height: 300 },
      VIEWPORT
    )
  ).toEqual({ scale: 3, x: 400, y: -50 });
});
