import type { Routes } from "../http/routes";

export const groupRoutes: Routes = async () => {};
