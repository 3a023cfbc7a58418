import { expandRoute } from "./routes";
import type { SampleRequest } from "./sample-requests";
import { createResourceResolver } from "./sample-resources";
import type { TestServer } from "./test-server";

export const isResourceName = (value) => typeof value === "string" && value.startsWith("$");

/** Lists the fields of `container` at every depth, each with a path such as "body.wines.0.name". */
export function listFields(container, prefix = "") {
  return Object.entries(container).flatMap(([key, value]) => {
    if (Buffer.isBuffer(value)) return [];
    const path = `${prefix}${key}`;
    return [{ path, value }, ...(typeof value === "object" ? listFields(value, `${path}.`) : [])];
  });
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(container, path: string, value: unknown) {
  const [key, ...nestedKeys] = path.split(".");
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = nestedKeys.length > 0 ? replaceField(copy[key], nestedKeys.join("."), value) : value;
  return copy;
}

/** Unlike encodeURIComponent, this accepts an unpaired surrogate. */
const encodeParameter = (value) => encodeURIComponent(Buffer.from(String(value)).toString());

/** Signs up a user who sends sample requests about their own resources. */
export async function createSampleClient(server: TestServer, { discoverable = true } = {}) {
  const client = await server.signUp();
  await client.fetchBody("PATCH", "/me", { discoverable });
  const resolveResource = createResourceResolver(server, client);

  async function resolveSample(sample: SampleRequest) {
    let request = sample;
    for (const { path, value } of listFields(sample)) {
      if (isResourceName(value))
        request = replaceField(request, path, await resolveResource(value));
    }
    return request;
  }

  function sendSample(route: string, { params = {}, query = {}, body, file }: SampleRequest) {
    const { method, path } = expandRoute(route, (name) => encodeParameter(params[name]));
    const url = `${path}?${new URLSearchParams({ ...query })}`;
    if (!file) return client.request(method, url, body);
    const form = new FormData();
    form.set("file", new File([new Uint8Array(file)], "upload"));
    return client.request(method, url, form);
  }

  return Object.assign(client, { resolveResource, resolveSample, sendSample });
}
