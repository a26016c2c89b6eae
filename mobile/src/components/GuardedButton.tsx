import { SECOND } from "@tribal-news/contract";
import { type ReactElement, useEffect, useState } from "react";
import { Button, type ButtonProps } from "./Button";

const STRAY_TAP = 0.6 * SECOND;

/** For a button that may come up under a finger: it takes no press for its first moment. */
export function GuardedButton(props: Omit<ButtonProps, "disabled">): ReactElement {
  const [isNew, setNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), STRAY_TAP);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={isNew} />;
}
