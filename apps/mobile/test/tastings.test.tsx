import { act, fireEvent, screen } from "@testing-library/react-native";
import { createSession, USER_ID } from "./support/account-fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "./support/render-app";
import { renderRecap, renderRoom, ROOM_PATH } from "./support/render-tastings";
import { createHttpError } from "./support/stub-api";
import {
  createListItem,
  createRecap,
  createTasting,
  GUEST_ID,
  TASTING_ID,
  WINE_IDS,
} from "./support/tasting-fixtures";

const DRAFT_FIELDS = { status: "draft", currentWineId: null };
const LABEL_IMAGE_KEY = "00000000-0000-4000-8000-000000000720";

function performAction(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
}

describe("Tastings tab", () => {
  it("opens the form from the empty state", async () => {
    const { getPathname } = await renderApp("/tastings", {
      routes: { "GET /tastings": { tastings: [], cursor: null } },
    });

    await pressButton("Host a tasting");

    expect(getPathname()).toBe("/tastings/new");
  });

  it("accepts an invitation with its code", async () => {
    const tastings = [createListItem({ invited: true })];
    const { api } = await renderApp("/tastings", {
      routes: {
        "GET /tastings": { tastings, cursor: null },
        "POST /tastings/join": createTasting(),
      },
    });

    await pressButton("Count me in");

    expect(api.getRequests("POST /tastings/join")).toMatchObject([{ body: { code: "K7M4QX" } }]);
  });
});

describe("tasting form", () => {
  it("reports a missing name and an empty flight", async () => {
    await renderApp("/tastings/new");

    await pressButton("Create tasting");

    expect(await screen.findByText("Give your tasting a name.")).toBeOnTheScreen();
    expect(screen.getByText("Add at least one wine to the flight.")).toBeOnTheScreen();
  });

  it("keeps the photo of an unreadable label for the typed wine", async () => {
    const { api, services } = await renderApp("/tastings/new", {
      routes: {
        "POST /media": { labelImageKey: LABEL_IMAGE_KEY },
        "POST /ai/scan": createHttpError(422, "label_unreadable"),
        "POST /tastings": createTasting(),
      },
    });
    services.photos.pickPhoto.mockResolvedValue("file:///label.jpg");
    await fillField("Tasting name", "Piedmont night");
    await pressButton("Label photo");
    await pressButton("Choose from your photos");
    await fillField("Wine name", "Barolo");
    await fillField("Vintage", "2016");
    await pressButton("Add to flight");

    await pressButton("Create tasting");

    expect(api.getRequests("POST /tastings")).toMatchObject([
      { body: { wines: [{ name: "Barolo", vintage: 2016, labelImageKey: LABEL_IMAGE_KEY }] } },
    ]);
  });

  it("saves a reordered flight", async () => {
    const draft = createTasting(DRAFT_FIELDS);
    const { api } = await renderApp(`${ROOM_PATH}/edit`, {
      routes: { "GET /tastings/:id": draft, "PUT /tastings/:id": draft },
    });
    performAction(await screen.findByLabelText("Reorder Barolo 2016"), "moveEarlier");

    await pressButton("Save changes");

    expect(api.getRequests("PUT /tastings/:id")).toMatchObject([
      { body: { wines: [{ name: "Barolo" }, { name: "Gavi" }] } },
    ]);
  });
});

describe("join screen", () => {
  it("explains an unknown code", async () => {
    await renderApp("/tastings/join", {
      routes: { "POST /tastings/join": createHttpError(404, "not_found") },
    });
    await fillField("Tasting code", "k7m-4qx");

    await pressButton("Join tasting");

    expect(await screen.findByText(/^No tasting has that code/)).toBeOnTheScreen();
  });

  it("opens the room after a QR scan", async () => {
    const tasting = createTasting();
    const { getPathname } = await renderApp("/tastings/join", {
      routes: { "POST /tastings/join": tasting },
    });
    await pressButton("Scan QR", "tab");

    fireEvent(await screen.findByTestId("camera-preview"), "qrCode", tasting.shareUrl);
    await advanceTime(10);

    expect(getPathname()).toBe(ROOM_PATH);
  });
});

describe("lobby", () => {
  it("shows a guest who arrives", async () => {
    const { emitEvent } = await renderRoom(DRAFT_FIELDS);

    await emitEvent({ type: "presence", userId: GUEST_ID, connected: true });

    expect(screen.getByLabelText("Priya: Here")).toBeOnTheScreen();
  });

  it("shares the link", async () => {
    const { services } = await renderRoom(DRAFT_FIELDS);
    await pressButton("Invite");

    await pressButton("Share link");

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(createTasting().shareUrl),
    );
  });
});

describe("live room", () => {
  it("keeps the screen awake", async () => {
    const { services } = await renderRoom();

    expect(services.keepAwake.acquireWakeLock).toHaveBeenCalled();
  });

  it("sends a score", async () => {
    const { socket } = await renderRoom();

    performAction(screen.getByRole("adjustable"), "increment");
    await advanceTime(10);

    expect(socket.sentMessages.at(-1)).toMatchObject({
      type: "score",
      tastingWineId: WINE_IDS[0],
      score: 0.5,
    });
  });

  it("appends an aroma to the note", async () => {
    await renderRoom();
    await fillField("Your notes", "Crisp");

    await pressButton("Lemon", "checkbox");

    expect(screen.getByLabelText("Your notes")).toHaveDisplayValue("Crisp, lemon");
  });

  it("shows a guest no host controls until they are promoted", async () => {
    const { emitEvent } = await renderRoom({ hostId: GUEST_ID });
    expect(screen.queryByRole("button", { name: "Reveal scores" })).toBeNull();

    await emitEvent({ type: "host_changed", hostId: USER_ID });

    expect(screen.getByRole("button", { name: "Reveal scores" })).toBeEnabled();
  });

  it("shows the scores of a reveal", async () => {
    const { emitEvent } = await renderRoom();
    const wine = { ...createTasting().wines[0], revealed: true };

    await emitEvent({
      type: "reveal",
      tastingWineId: wine.id,
      wine,
      ratings: [{ userId: GUEST_ID, score: 4.5, note: "" }],
    });

    expect(screen.getByLabelText("Priya: 4.5")).toBeOnTheScreen();
  });

  it("shows a banner when the socket closes", async () => {
    const { socket } = await renderRoom();

    act(() => socket.emitClose());

    expect(screen.getByText(/^Reconnecting/)).toBeOnTheScreen();
  });

  it("reconnects with a refreshed access token", async () => {
    const { account, api, services, socket } = await renderRoom();
    api.setRoutes({
      "GET /me": () =>
        api.getRequests("POST /auth/refresh").length > 0
          ? account
          : createHttpError(401, "unauthenticated"),
      "POST /auth/refresh": { ...createSession(), accessToken: "new-token" },
    });

    act(() => socket.emitClose());
    await advanceTime(1_000);

    expect(services.sockets.openedSockets.at(-1).protocols).toEqual(["bearer", "new-token"]);
  });

  it("opens the recap when the tasting ends", async () => {
    const { emitEvent, getPathname } = await renderRoom(
      {},
      { "GET /tastings/:id/recap": createRecap() },
    );

    await emitEvent({ type: "end", wineOfNightId: WINE_IDS[1] });

    expect(getPathname()).toBe(`${ROOM_PATH}/recap`);
  });
});

describe("recap", () => {
  it("compares the user's scores with the group's", async () => {
    await renderRecap(createRecap());

    expect(await screen.findByLabelText("Gavi: you 3, group 3.5")).toBeOnTheScreen();
  });

  it("explains a tie", async () => {
    await renderRecap(createRecap({ wineOfNightId: WINE_IDS[0], tiedWineIds: [WINE_IDS[1]] }));

    expect(
      await screen.findByText("Tied with Barolo 2016. It wins for being poured first."),
    ).toBeOnTheScreen();
  });

  it("saves the wine of the night to the wishlist", async () => {
    const { api } = await renderRecap(createRecap(), "glass", {
      "POST /wishlist": ({ body }) => body,
    });

    await pressButton("Save Barolo to wishlist");

    expect(api.getRequests("POST /wishlist")).toMatchObject([
      { body: { wine: { name: "Barolo" }, source: "tasting" } },
    ]);
  });

  it("previews the insights on the Glass plan", async () => {
    await renderRecap(createRecap());

    expect(await screen.findByText("With Decanter")).toBeOnTheScreen();
  });

  it("shows the insights on the Decanter plan", async () => {
    const insights = {
      scoreSpreads: [{ tastingWineId: WINE_IDS[0], scores: [3, 4] }],
      mostDivisiveWineId: WINE_IDS[0],
      closestPalate: null,
      history: [],
      allTastings: null,
    };

    await renderRecap(createRecap(), "decanter", { "GET /tastings/:id/insights": insights });

    expect(await screen.findByText("Most divisive: Gavi")).toBeOnTheScreen();
  });
});

describe("story card", () => {
  it("can be shared only once the label photo is displayed", async () => {
    const recap = createRecap({}, { labelImageKey: LABEL_IMAGE_KEY });
    const { services } = await renderApp(`/story?tastingId=${TASTING_ID}`, {
      routes: { "GET /tastings/:id/recap": recap },
    });
    expect(await screen.findByRole("button", { name: "Share" })).toBeDisabled();

    fireEvent(screen.getByTestId("label-photo", { includeHiddenElements: true }), "display");
    await pressButton("Share");

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      uri: "file:///cache/story.png",
      mimeType: "image/png",
    });
  });
});
