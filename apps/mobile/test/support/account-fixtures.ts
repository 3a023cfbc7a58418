import type { Account, Household, Session, Usage, User } from "@corkwell/schemas/accounts";

export const USER_ID = "00000000-0000-4000-8000-000000000001";
export const HOUSEHOLD_ID = "00000000-0000-4000-8000-000000000002";
const CREATED_AT = "2024-01-01T12:00:00.000Z";

export interface AccountOverrides {
  user?: Partial<User>;
  household?: Partial<Household>;
  usage?: Partial<Usage>;
}

export function createAccount(overrides: AccountOverrides = {}): Account {
  const user = {
    id: USER_ID,
    displayName: "Maria",
    email: "maria@corkwell.test",
    birthYear: 1990,
    country: "PT",
    currency: "EUR",
    timeZone: "Europe/Lisbon",
    householdId: HOUSEHOLD_ID,
    discoverable: false,
    tourDone: true,
    hasPassword: true,
    friendCode: "FRND2345",
    createdAt: CREATED_AT,
    ...overrides.user,
  };
  const { id, displayName, discoverable } = user;
  return {
    user,
    household: {
      id: user.householdId,
      ownerId: id,
      inviteCode: "HSHD2345",
      plan: "glass",
      planStatus: "none",
      planRenewsAt: null,
      trialUsed: false,
      members: [{ id, displayName, discoverable, joinedAt: CREATED_AT }],
      ...overrides.household,
    },
    usage: {
      bottleCount: 0,
      bottleLimit: 100,
      aiTurnCount: 0,
      aiTurnLimit: 20,
      ...overrides.usage,
    },
  };
}

export function createSession(user = createAccount().user): Session {
  return { accessToken: "access-token", refreshToken: "refresh-token", user };
}
