import type { Routes } from "../http/routes";

export const likeRoutes: Routes = async () => {};
