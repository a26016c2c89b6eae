import { useEffect, useState } from "react";

const TYPING_PAUSE = 250;

/** `value` once typing has paused, for searching as you type. */
export function useSettledValue<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
