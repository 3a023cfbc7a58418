import type { Database } from "../database/connection";
import type { Actor } from "./sessions.controller";

export const canViewTastingMedia: (
  database: Database,
  actor: Actor,
  labelImageKey: string,
) => Promise<boolean> = async () => false;
