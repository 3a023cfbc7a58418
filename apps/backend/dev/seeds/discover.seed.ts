import type { Services } from "../../src/services/services";
import type { DemoUsers } from "./users.seed";

export const seedDiscover: (services: Services, users: DemoUsers) => Promise<void> = async () => {};
