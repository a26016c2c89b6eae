type Part = string | null | undefined | false;

/** The parts that have words in them. */
export const present = (...parts: Part[]): string[] => parts.flatMap((part) => part || []);

export const dotted = (...parts: Part[]): string => present(...parts).join(" · ");

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
