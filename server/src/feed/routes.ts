import type { Routes } from "../http/routes";

export const feedRoutes: Routes = async () => {};
