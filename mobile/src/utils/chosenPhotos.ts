import type { PostInput } from "@tribal-news/contract";

/** A photo as an editor holds it. */
export interface ChosenPhoto {
  key: string;
  alt: string;
}

export const imageFieldsOf = (
  photos: ChosenPhoto[],
): Required<Pick<PostInput, "imageKeys" | "imageAlts">> => ({
  imageKeys: photos.map(({ key }) => key),
  imageAlts: Object.fromEntries(photos.map(({ key, alt }) => [key, alt])),
});
