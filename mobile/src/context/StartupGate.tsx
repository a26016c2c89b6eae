import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { startApp } from "./startup";

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the cache is loaded, so that the first frame already has posts. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const started = startApp();
    void started.then(() => {
      setReady(true);
      SplashScreen.hide();
    });
    return () => void started.then((stop) => stop());
  }, []);
  return isReady ? children : null;
}
