export type Stroke = { x: number; y: number }[];

// A stray tap or a slip of the thumb is not a signature.
const MIN_INK = 30;

export function isSignature(strokes: Stroke[]): boolean {
  const steps = strokes.flatMap((stroke) =>
    stroke.map(({ x, y }, at) =>
      Math.hypot(x - (stroke[at - 1]?.x ?? x), y - (stroke[at - 1]?.y ?? y)),
    ),
  );
  return steps.reduce((sum, step) => sum + step, 0) >= MIN_INK;
}

/** An SVG path. Each stroke starts with a line to its own first point, so that a dot shows. */
export function toPath(strokes: Stroke[]): string {
  return strokes
    .map((stroke) => stroke.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`))
    .map((points) => `M${points[0]}L${points.join("L")}`)
    .join("");
}
