import { act, fireEvent, screen } from "@testing-library/react-native";
import { ReminderRow } from "@/components/today/ReminderRow";
import { getDeviceTimeZone } from "@/lib/locale";
import { createFakeStorage } from "./fakes/storage";
import { advanceTime, pressButton, renderApp, renderScreen } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";
import { createDailyPick, createStock } from "./support/today-fixtures";

const CURRENT_YEAR = new Date().getFullYear();
const STOCK = createStock(CURRENT_YEAR);
const SAVED_ITEM = {
  id: "item",
  wine: createDailyPick().wine,
  source: "shop",
  sourceName: "Adega",
  savedAt: "2024-01-08T12:00:00.000Z",
};

function createRoutes({ bottles = STOCK, items = [] as (typeof SAVED_ITEM)[] } = {}) {
  const page = { cursor: "cursor", hasMore: false, isFullSync: true };
  return {
    "GET /ai/daily-pick": () => createDailyPick(),
    "GET /bottles": { ...page, bottles, deletedIds: [], places: [] },
    "GET /openings": { ...page, openings: [] },
    "GET /wishlist": () => ({ items }),
    "POST /wishlist": ({ body }) => {
      items = [body];
      return body;
    },
    "DELETE /wishlist/:id": () => {
      items = [];
    },
  };
}

describe("Wine of the Day", () => {
  it("shows the parts of the score", async () => {
    await renderApp("/today", { routes: createRoutes() });

    await pressButton("Why this wine?");

    expect(await screen.findByText("You picked light reds")).toBeOnTheScreen();
    expect(screen.getByText("+42")).toBeOnTheScreen();
  });

  it("opens the similar bottle", async () => {
    const routes = {
      ...createRoutes(),
      "GET /daily-picks/:date/similar-bottle": { bottleId: STOCK[1].id },
    };
    const { getPathname } = await renderApp("/today", { routes });

    await pressButton(/Similar in your cellar/);

    expect(getPathname()).toBe(`/bottles/${STOCK[1].id}`);
  });

  it("fetches the next pick when the current one expires", async () => {
    const { api } = await renderApp("/today", { routes: createRoutes() });
    await advanceTime(1000);
    api.setRoutes({ "GET /ai/daily-pick": () => createDailyPick({ reason: "A new day." }) });

    await advanceTime(61 * 60_000);

    expect(screen.getByText("A new day.")).toBeOnTheScreen();
  });

  it("shows a stored, expired pick with its date after an offline restart", async () => {
    const services = { storage: createFakeStorage() };
    const routes = { "GET /ai/daily-pick": createDailyPick({ expiresAt: "2024-01-09T06:00:00Z" }) };
    const { unmount } = await renderApp("/today", { routes, services });
    await advanceTime(1000);
    unmount();

    await renderApp("/today", { services });

    expect(await screen.findByText("Picked Mon 8 Jan 2024")).toBeOnTheScreen();
  });

  it("loads on a retry after an error", async () => {
    const { api } = await renderApp("/today", {
      routes: { ...createRoutes(), "GET /ai/daily-pick": createNetworkError() },
    });
    await screen.findByText("Today’s wine didn’t load");
    api.setRoutes(createRoutes());

    await pressButton("Try again");

    expect(await screen.findByText("Benanti Etna Rosso")).toBeOnTheScreen();
  });

  it("is not requested during onboarding", async () => {
    const { api } = await renderApp("/", { account: { user: { tourDone: false } } });
    await advanceTime(1000);

    expect(api.getRequests("GET /ai/daily-pick")).toEqual([]);
  });

  it("sends the device's time zone if it differs from the account's", async () => {
    const { api } = await renderApp("/today", {
      routes: createRoutes(),
      account: { user: { timeZone: "Pacific/Chatham" } },
    });
    await advanceTime(1000);

    expect(api.getRequests("PATCH /me")).toMatchObject([
      { body: { timeZone: getDeviceTimeZone() } },
    ]);
  });

  it("opens a past pick and asks the sommelier about it", async () => {
    const { getPathname } = await renderApp("/picks", {
      routes: { "GET /daily-picks": { picks: [createDailyPick()], cursor: null } },
    });

    await pressButton(/Etna Rosso/);
    await pressButton("Ask sommelier");

    expect(getPathname()).toBe("/sommelier");
    expect(await screen.findByDisplayValue("Tell me about Benanti Etna Rosso")).toBeOnTheScreen();
  });
});

describe("cellar overview", () => {
  it.each([
    ["Too young: 3 bottles", "Barolo 2020"],
    [`${CURRENT_YEAR + 1}: 3 bottles ready`, "Barolo 2020"],
    ["See all", "Chablis 2020"],
    ["White: 2 bottles", "Chablis 2020"],
    [/£150/, "Barolo 2020"],
  ])("%s filters the cellar to %s", async (buttonName, expectedTitle) => {
    const { getPathname } = await renderApp("/today", { routes: createRoutes() });

    await pressButton(buttonName);

    expect(getPathname()).toBe("/");
    expect(await screen.findByText(/^(Barolo|Chablis) 2020$/)).toHaveTextContent(expectedTitle);
  });

  it("offers a scan when the cellar is empty", async () => {
    await renderApp("/today", { routes: createRoutes({ bottles: [] }) });

    expect(await screen.findByRole("button", { name: "Scan a label" })).toBeOnTheScreen();
  });
});

describe("wishlist", () => {
  it("reverts a refused save and gives the cause", async () => {
    await renderApp("/today", {
      routes: { ...createRoutes(), "POST /wishlist": createHttpError(409, "wishlist_full") },
    });

    await pressButton("Save to wishlist");

    expect(await screen.findByText(/Your wishlist is full/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Save to wishlist" })).toBeOnTheScreen();
  });

  it("restores a removed item on Undo", async () => {
    const { api } = await renderApp("/wishlist", { routes: createRoutes({ items: [SAVED_ITEM] }) });
    await pressButton("Remove Benanti Etna Rosso");
    await screen.findByText("Nothing saved yet");

    await pressButton("Undo");

    expect(api.getRequests("POST /wishlist")).toMatchObject([{ body: SAVED_ITEM }]);
  });

  it("prefills the bottle form and keeps the item until the form is saved", async () => {
    const { api } = await renderApp("/wishlist", { routes: createRoutes({ items: [SAVED_ITEM] }) });

    await pressButton(/I bought it/);

    expect(await screen.findByDisplayValue("Benanti")).toBeOnTheScreen();
    expect(api.getRequests("DELETE /wishlist/:id")).toEqual([]);
  });
});

describe("reminder", () => {
  async function enableReminder() {
    fireEvent(await screen.findByLabelText("Morning reminder"), "valueChange", true);
    await advanceTime(10);
  }

  it("is scheduled only after the user enables it", async () => {
    const { services } = await renderScreen(<ReminderRow />);
    expect(await services.notifications.getReminderHour()).toBeNull();

    await enableReminder();

    expect(await services.notifications.getReminderHour()).toBe(9);
  });

  it("stays off if the permission is denied", async () => {
    const { services } = await renderScreen(<ReminderRow />);
    jest.mocked(services.notifications.requestPermission).mockResolvedValue(false);

    await enableReminder();

    expect(await screen.findByText(/Allow notifications/)).toBeOnTheScreen();
    expect(await services.notifications.getReminderHour()).toBeNull();
  });

  it("opens Today when pressed", async () => {
    const { services, getPathname } = await renderApp("/wishlist");

    act(() => jest.mocked(services.notifications.subscribeToReminderPress).mock.calls[0][0]());
    await advanceTime(1);

    expect(getPathname()).toBe("/today");
  });
});

describe("widgets", () => {
  function getPublishedContents({ widgets }) {
    return widgets.publishTimeline.mock.lastCall[0][0].contents;
  }

  it("receive the pick and the synced cellar without a visit to Today", async () => {
    const { services } = await renderApp("/", { routes: createRoutes() });
    await advanceTime(1000);

    expect(getPublishedContents(services)).toMatchObject({
      WineOfTheDay: { headline: "Benanti Etna Rosso" },
      MyCellar: { headline: "5" },
    });
  });

  it("are cleared at sign-out, together with the reminder", async () => {
    const { services } = await renderApp("/profile", { routes: createRoutes() });
    await services.notifications.scheduleReminder(9);

    await pressButton("Sign out");
    await pressButton("Sign out");
    await advanceTime(1000);

    expect(getPublishedContents(services).MyCellar.headline).toBe("Sign in to Corkwell");
    expect(await services.notifications.getReminderHour()).toBeNull();
  });
});
