type Size = { width: number; height: number };
type Point = { x: number; y: number };

/** `x` and `y` are the offset of the content's center from the viewport's center. */
type ZoomTransform = Point & { scale: number };

/** Returns the largest size with the proportions of `content` that fits into `viewport`. */
function fitSize(content: Size, viewport: Size): Size {
  const scale = Math.min(
    viewport.width / content.width,
    viewport.height / content.height
  );
  return { width: content.width * scale, height: content.height * scale };
}

/** Keeps the content under `focalPoint`, which is measured from the viewport's center, in place. */
function scaleAround(
  transform: ZoomTransform,
  scale: number,
  focalPoint: Point
): ZoomTransform {
  "worklet";
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
  };
}

/** Limits the offset so that no edge of the scaled `content` moves into `viewport`. */
function clampOffset(
  { scale, x, y }: ZoomTransform,
  content: Size,
  viewport: Size
): ZoomTransform {
  "worklet";
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {
    scale,
    x: Math.min(Math.max(x, -maxX), maxX),
    y: Math.min(Math.max(y, -maxY), maxY),
  };
}

export type { Point, Size, ZoomTransform };
export { clampOffset, fitSize, scaleAround };
