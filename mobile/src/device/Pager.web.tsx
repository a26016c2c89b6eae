import { type ReactElement, useEffect, useRef } from "react";
import type { PagerProps } from "./Pager.types";

const pageShownIn = (row: HTMLElement): number => Math.round(row.scrollLeft / row.clientWidth) || 0;

export function Pager({ pages, index, onIndexChange, height }: PagerProps): ReactElement {
  const row = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (row.current && pageShownIn(row.current) !== index)
      row.current.scrollLeft = index * row.current.clientWidth;
  }, [index]);
  return (
    <div
      ref={row}
      onScroll={({ currentTarget }) => onIndexChange(pageShownIn(currentTarget))}
      style={{
        display: "flex",
        minHeight: height,
        overflowX: "auto",
        scrollSnapType: "x mandatory",
        scrollbarWidth: "none",
      }}
    >
      {pages.map((page) => (
        <div
          key={page.key}
          style={{ display: "flex", flex: "0 0 100%", minWidth: 0, scrollSnapAlign: "start" }}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
