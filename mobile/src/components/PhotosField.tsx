// PLACEHOLDER
import type { FieldProps } from "./FieldFrame";
export const PhotosField = (_props: FieldProps<{ key: string; alt: string }[]>): null => null;
