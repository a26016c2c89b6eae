// The functions are worklets, because a phone runs them on its UI thread.

export interface Size {
  width: number;
  height: number;
}

/** A `photo` centred on a `stage`. */
export interface Framing {
  photo: Size;
  stage: Size;
}

export type Zoom = { x: number; y: number; scale: number };

export const UNZOOMED: Zoom = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Scales by `factor` and drags by `dx` and `dy`, never past the photo's edges. */
export function moved(zoom: Zoom, framing: Framing, factor: number, dx = 0, dy = 0): Zoom {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const within = (offset: number, side: keyof Size): number => {
    const slack = Math.max(0, (framing.photo[side] * scale - framing.stage[side]) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  };
  return {
    x: within((zoom.x * scale) / zoom.scale + dx, "width"),
    y: within((zoom.y * scale) / zoom.scale + dy, "height"),
    scale,
  };
}

export function doubleTapped(zoom: Zoom, framing: Framing): Zoom {
  "worklet";
  return moved(zoom, framing, zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE);
}

/** How many pages a one-finger drag of `dx` turns. A zoomed photo is only moved. */
export function pagesTurned(zoom: Zoom, dx: number): number {
  "worklet";
  return zoom.scale === 1 && Math.abs(dx) > SWIPE_DISTANCE ? -Math.sign(dx) : 0;
}
