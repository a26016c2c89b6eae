import type { ReactElement } from "react";

export interface PagerProps {
  pages: ReactElement[];
  index: number;
  onIndexChange: (index: number) => void;
  height: number;
}
