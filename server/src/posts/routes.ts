import {
  consolePostsQuerySchema,
  idParamsSchema,
  pageOf,
  postChangesSchema,
  postIdsInputSchema,
  postInputSchema,
  postSchema,
  reachInputSchema,
  reachSchema,
  SECOND,
  visiblePostsSchema,
} from "@tribal-news/contract";
import { accountOf } from "../http/access";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listConsolePosts, measureReach } from "./console";
import { changePost, createPost } from "./editing";
import { checkPosts, findVisiblePost, loadPost } from "./queries";
import { runSchedule } from "./schedule";

export const postRoutes: Routes = async (app) => {
  const { store } = app;
  const response = { 200: postSchema };

  app.jobs.every(SECOND / 2, "act on scheduled posts and expiries", () => runSchedule(store));

  app.get(
    "/posts/:id",
    { config: { access: "reader" }, schema: { params: idParamsSchema, response } },
    async (request) => {
      const post = await findVisiblePost(store.db, request.reader, request.params.id);
      if (!post) throw notFound();
      return post;
    },
  );

  app.post(
    "/posts/visible",
    {
      config: { access: "reader" },
      schema: { body: postIdsInputSchema, response: { 200: visiblePostsSchema } },
    },
    (request) => checkPosts(store.db, request.reader, request.body.ids),
  );

  app.get(
    "/admin/posts",
    { schema: { querystring: consolePostsQuerySchema, response: { 200: pageOf(postSchema) } } },
    (request) => listConsolePosts(store.db, request.query),
  );

  app.get("/admin/posts/:id", { schema: { params: idParamsSchema, response } }, (request) =>
    loadPost(store.db, request.params.id),
  );

  app.post("/admin/posts", { schema: { body: postInputSchema, response } }, (request) =>
    writeOnce(request, (tx) => createPost(tx, accountOf(request), request.body)),
  );

  app.patch(
    "/admin/posts/:id",
    { schema: { params: idParamsSchema, body: postChangesSchema, response } },
    // A repeat of `notifyAgain` must not notify twice, so this honours a key too.
    (request) =>
      writeOnce(
        request,
        (tx) => changePost(tx, accountOf(request), request.params.id, request.body),
        // An editor that was reopened starts from newer text, yet repeats the same change.
        { ...request.body, replaces: undefined },
      ),
  );

  app.post(
    "/admin/posts/reach",
    { schema: { body: reachInputSchema, response: { 200: reachSchema } } },
    (request) => measureReach(store.db, request.body.audienceGroupIds),
  );
};
