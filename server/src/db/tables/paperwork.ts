export type PaperworkTables = object;
