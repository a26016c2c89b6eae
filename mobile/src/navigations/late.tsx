import type { ComponentType, FunctionComponent } from "react";
import { NotLoadedScreen } from "../components/NotLoadedScreen";
import { lateCode } from "../hooks/lateCode";
import { strings } from "../i18n/en";

const useLateScreens = lateCode("screens", () => import("./lateScreens"));

export function late(name: keyof typeof import("./lateScreens")): FunctionComponent {
  return function LateScreen(props) {
    const { code, query } = useLateScreens();
    const Loaded = code?.[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    return <NotLoadedScreen title={strings.common.appName} query={query} />;
  };
}
