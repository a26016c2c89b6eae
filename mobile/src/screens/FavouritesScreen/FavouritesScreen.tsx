// PLACEHOLDER
import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";

export function FavouritesScreen(): ReactElement {
  return <Screen title="Favourites">{null}</Screen>;
}
