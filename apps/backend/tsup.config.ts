import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts", "src/commands/*.ts", "src/**/*.worker.ts"],
  format: "esm",
  target: "node20",
  clean: true,
  sourcemap: true,
  // Workspace packages are TypeScript sources, so they are bundled. Their dependencies are not.
  noExternal: [/^@corkwell\//],
  skipNodeModulesBundle: true,
});
