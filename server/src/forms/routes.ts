import type { Routes } from "../http/routes";

export const formRoutes: Routes = async () => {};
