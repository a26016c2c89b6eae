import type { Routes } from "../http/routes";

export const postRoutes: Routes = async () => {};
