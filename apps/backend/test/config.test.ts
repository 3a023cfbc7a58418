import { expect, it } from "vitest";
import { parseConfig } from "../src/config";

const ENVIRONMENT = {
  DATABASE_URL: "postgres://corkwell:secret@127.0.0.1/corkwell",
  SMTP_URL: "smtp://127.0.0.1",
  PUBLIC_URL: "https://corkwell.test/",
  MEDIA_DIRECTORY: "media",
};

it("applies defaults and removes the trailing slash of PUBLIC_URL", () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
    PUBLIC_URL: "https://corkwell.test",
  });
});

it.each(Object.keys(ENVIRONMENT))("names %s when it is missing", (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it("treats an empty variable as unset", () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: "", LLM_BASE_URL: "" }).PORT).toBe(3000);
});
