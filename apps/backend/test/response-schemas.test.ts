import { expect, it } from "vitest";
import { createLabelService } from "../src/services/ai/label-service";
import { createFakeTextRecognizer } from "./support/fake-text-recognizer";
import { expandRoute } from "./support/routes";
import { createSampleClient } from "./support/sample-client";
import { SAMPLE_REQUESTS } from "./support/sample-requests";
import { setUpTestServer } from "./support/test-server";

const server = setUpTestServer({ labels: createLabelService(createFakeTextRecognizer()) });

function getDeclaredResponses(route) {
  const { method, path } = expandRoute(route, (name) => `{${name}}`);
  return server.app.openAPIRegistry.definitions
    .flatMap((definition) => (definition.type === "route" ? [definition.route] : []))
    .find((definition) => definition.method === method.toLowerCase() && definition.path === path)
    ?.responses;
}

it.each(Object.entries(SAMPLE_REQUESTS))(
  "%s succeeds with its declared response",
  async (route, sample) => {
    const client = await createSampleClient(server);

    const { status, body } = await client.sendSample(route, await client.resolveSample(sample));

    const declaredResponse = getDeclaredResponses(route)[status];
    expect(declaredResponse, `status ${status}: ${JSON.stringify(body.error)}`).toBeDefined();
    // Parsing removes undeclared fields, so this also finds a column that is sent by accident.
    expect(body).toEqual(declaredResponse.content?.["application/json"].schema.parse(body) ?? body);
  },
);
