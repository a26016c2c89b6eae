// PLACEHOLDER
import type { Picture } from "@tribal-news/contract";
export const PhotoGallery = (_props: { pictures: Picture[] }): null => null;
