// tsx compiles only the main thread's imports, so a worker registers it again.
import { register } from "tsx/esm/api";

register();

export default (await import("../src/services/imports/cellar-file.worker.ts")).default;
