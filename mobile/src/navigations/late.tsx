import type { ComponentType, FunctionComponent } from "react";
import { NotLoaded } from "../components/NotLoaded";
import { Screen } from "../components/Screen";
import { lateCode } from "../hooks/lateCode";
import { strings } from "../i18n/en";

const useLateScreens = lateCode("screens", () => import("./lateScreens"));

export function late(name: keyof typeof import("./lateScreens")): FunctionComponent {
  return function LateScreen(props) {
    const { code, query } = useLateScreens();
    const Loaded = code?.[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen title={strings.common.appName}>
        <NotLoaded query={query} />
      </Screen>
    );
  };
}
