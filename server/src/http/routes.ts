import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

/** A subject's routes and background jobs. Inputs and replies are typed by their zod schemas. */
export type Routes = FastifyPluginAsyncZod;
