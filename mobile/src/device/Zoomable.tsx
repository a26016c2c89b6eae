import { lazy, type ReactElement, Suspense } from "react";
import type { ZoomableProps } from "./Zoomable.types";

// Reanimated starts a second JavaScript runtime, which an old phone should not wait for at launch.
const PinchZoom = lazy(async () => ({ default: (await import("./PinchZoom")).PinchZoom }));

export function Zoomable(props: ZoomableProps): ReactElement {
  return (
    <Suspense>
      <PinchZoom {...props} />
    </Suspense>
  );
}
