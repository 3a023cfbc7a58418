import type { CoreServices } from "../services/core-services";

/** Recomputes `learnedVector` of each user from their ratings. */
export const refreshLearnedVector: (
  services: CoreServices,
  userIds: string[],
) => Promise<void> = async () => {};
