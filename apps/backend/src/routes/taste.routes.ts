import { quizAnswersSchema, tasteProfileSchema } from "@corkwell/schemas/taste";
import { createRoute } from "@hono/zod-openapi";
import {
  createEmptyTasteProfile,
  getTasteProfile,
  saveQuizAnswers,
} from "../controllers/taste/taste.controller";
import { describeJsonBody, describeJsonResponses, type App } from "../http/openapi";
import type { Services } from "../services/services";

const tags = ["Taste"];

const getRoute = createRoute({
  method: "get",
  path: "/me/taste-profile",
  tags,
  summary: "Get the quiz answers and the vector learned from ratings",
  responses: describeJsonResponses(tasteProfileSchema),
});

const saveRoute = createRoute({
  method: "put",
  path: "/me/taste-profile",
  tags,
  summary: "Save the quiz answers",
  request: { body: describeJsonBody(quizAnswersSchema) },
  responses: describeJsonResponses(tasteProfileSchema),
});

export function mountTasteRoutes(app: App, { database }: Services): void {
  app.openapi(getRoute, async (context) => {
    const actor = context.get("actor");
    const profile = await getTasteProfile(database, actor.userId);
    return context.json(profile ?? createEmptyTasteProfile(actor), 200);
  });

  app.openapi(saveRoute, async (context) => {
    const answers = context.req.valid("json");
    return context.json(await saveQuizAnswers(database, context.get("actor"), answers), 200);
  });
}
