import { errorResponseSchema } from "@corkwell/schemas/common";
import type { HttpBindings } from "@hono/node-server";
import { z, type OpenAPIHono } from "@hono/zod-openapi";
import type { Actor } from "../controllers/accounts/sessions.controller";

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { actor: Actor };
}
export type App = OpenAPIHono<AppEnvironment>;

interface JsonContent<Schema> {
  description: string;
  content: { "application/json": { schema: Schema } };
}

function describeJson<Schema>(schema: Schema, description: string): JsonContent<Schema> {
  return { description, content: { "application/json": { schema } } };
}

export const ERROR_RESPONSES = { default: describeJson(errorResponseSchema, "Error") };
export const NO_CONTENT_RESPONSES = { 204: { description: "Success" }, ...ERROR_RESPONSES };
export const HTML_RESPONSES = { 200: { description: "An HTML page" }, ...ERROR_RESPONSES };

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: boolean } {
  return { ...describeJson(schema, "Request body"), required: true };
}

export function describeJsonResponses<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> } & typeof ERROR_RESPONSES {
  return { 200: describeJson(schema, "Success"), ...ERROR_RESPONSES };
}

/** A multipart body with one part, `file`. */
export const FILE_UPLOAD_BODY = {
  required: true,
  content: {
    "multipart/form-data": {
      schema: z.object({ file: z.instanceof(File).openapi({ type: "string", format: "binary" }) }),
    },
  },
};
