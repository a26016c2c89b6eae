import type { Routes } from "../http/routes";

export const ticketRoutes: Routes = async () => {};
