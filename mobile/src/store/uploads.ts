/** The uploads that fields are in the middle of. A form sent now would go without their files. */
export const uploadsUnderWay = new Set<AbortController>();
