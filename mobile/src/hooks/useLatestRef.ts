import { type RefObject, useEffect, useRef } from "react";

/** The value as of the last drawing, for a callback that must not change or that outlives a drawing. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => void (latest.current = value));
  return latest;
}
