import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import {
  HOUR,
  mediaParamsSchema,
  mediaQuerySchema,
  pictureWidthFor,
  measuredFileSchema,
} from "@tribal-news/contract";
import { create as contentDisposition } from "content-disposition";
import type { Reader } from "../audience";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { smallerCopy } from "./copies";
import { mediaFolders } from "./folders";
import { findVisibleFile, type MediaRow } from "./queries";
import { clearUnheldFiles, settleAbandonedUploads } from "./tidy";
import { storeUpload } from "./upload";

export const mediaRoutes: Routes = async (app) => {
  const { store } = app;
  const folders = mediaFolders(app.settings.dataDir);
  await app.register(multipart);
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  app.jobs.every(HOUR, "clear unheld files", () => clearUnheldFiles(store, folders));
  app.jobs.every(HOUR, "settle uploads", () => settleAbandonedUploads(store.db, folders));

  async function visibleFile(reader: Reader, key: string): Promise<MediaRow> {
    const file = await findVisibleFile(store.db, reader, key);
    if (!file) throw notFound();
    return file;
  }

  app.post(
    "/media",
    {
      schema: {
        description: "Takes `multipart/form-data` with the field `file`, and optionally `name`.",
        response: { 200: measuredFileSchema },
      },
    },
    (request) => storeUpload(request, folders),
  );

  app.get(
    "/media/:key/about",
    {
      config: { access: "reader" },
      schema: { params: mediaParamsSchema, response: { 200: measuredFileSchema } },
    },
    async (request) => {
      const file = await visibleFile(request.reader, request.params.key);
      return { ...file, width: file.width ?? undefined, height: file.height ?? undefined };
    },
  );

  app.get(
    "/media/:key",
    {
      config: { access: "reader" },
      compress: false,
      schema: { params: mediaParamsSchema, querystring: mediaQuerySchema },
    },
    async ({ reader, params: { key }, query, headers }, reply) => {
      const { mime, name } = await visibleFile(reader, key);
      const isPublic = !reader || (await findVisibleFile(store.db, null, key)) !== null;
      // Even a public file is asked about each time, because its post may since have been restricted.
      if (isPublic) reply.header("cache-control", "private, no-cache");

      const isPicture = mime !== "application/pdf";
      if (isPicture && query.width) {
        const width = pictureWidthFor(query.width);
        const etag = `"${key}-${width}"`;
        reply.header("etag", etag);
        if (headers["if-none-match"]?.includes(etag)) return reply.status(304).send();
        const copy = await smallerCopy(folders, key, width);
        return reply.type("image/webp").send(copy);
      }
      const type = isPicture ? "inline" : "attachment";
      return reply
        .type(mime)
        .header("content-disposition", contentDisposition(name, { type }))
        .sendFile(key, folders.originals);
    },
  );
};
