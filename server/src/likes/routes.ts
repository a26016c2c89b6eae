import {
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  postIdsSchema,
  postSchema,
} from "@tribal-news/contract";
import { accountOf } from "../http/access";
import type { Routes } from "../http/routes";
import { likedPostIds, likePost, listLikedPosts, unlikePost } from "./queries";

export const likeRoutes: Routes = async (app) => {
  const { store } = app;
  const schema = { params: idParamsSchema, response: { 200: doneSchema } };

  app.put("/posts/:id/like", { schema }, async (request) => {
    await store.write((tx) => likePost(tx, accountOf(request), request.params.id));
    return { ok: true as const };
  });

  app.delete("/posts/:id/like", { schema }, async (request) => {
    await store.write((tx) => unlikePost(tx, accountOf(request), request.params.id));
    return { ok: true as const };
  });

  app.get(
    "/likes",
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(postSchema) } } },
    (request) => listLikedPosts(store.db, accountOf(request), request.query.cursor),
  );

  app.get("/likes/ids", { schema: { response: { 200: postIdsSchema } } }, async (request) => ({
    ids: await likedPostIds(store.db, accountOf(request)),
  }));
};
