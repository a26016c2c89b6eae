import { type ComponentType, type FunctionComponent, lazy } from "react";

type LateScreens = typeof import("./lateScreens");

export function late(name: keyof LateScreens): FunctionComponent {
  return lazy(async () => ({ default: (await import("./lateScreens"))[name] as ComponentType }));
}
