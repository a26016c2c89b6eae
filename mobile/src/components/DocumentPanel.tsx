// PLACEHOLDER
import type { StoredFile } from "@tribal-news/contract";
export const DocumentPanel = (_props: { file: StoredFile }): null => null;
