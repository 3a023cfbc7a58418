import type { Database } from "../database/connection";
import type { Actor } from "./sessions.controller";

export const canViewPublishedMedia: (
  database: Database,
  actor: Actor,
  labelImageKey: string,
) => Promise<boolean> = async () => false;
