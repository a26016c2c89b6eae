import { useQuery } from "@tanstack/react-query";
import { pictureWidthFor } from "@tribal-news/contract";
import { isOfflineFailure } from "../api/failure";
import { FLEETING } from "../api/serverCache";
import { isOfflineNow } from "../store/connection";
import { findPhoto, keepPhoto } from "../store/keptFiles";

/** A photo's address on this device. A smaller copy that was seen before stands in until it arrives. */
export function usePhoto(key: string, pixels: number): { uri?: string; hasFailed: boolean } {
  const width = pictureWidthFor(pixels);
  const seen = useQuery({ queryKey: [FLEETING, "photo", key], queryFn: () => findPhoto(key) });
  const wanted = useQuery({
    queryKey: [FLEETING, "photo", key, width],
    queryFn: () => keepPhoto(key, width),
    // On a slow link a photo can time out just by waiting behind the others.
    retry: (count, error) => count < 2 && isOfflineFailure(error) && !isOfflineNow(),
  });
  const uri = wanted.data ?? seen.data ?? undefined;
  return { uri, hasFailed: !uri && wanted.isError };
}
