import { createFriendLink } from "@corkwell/domain/friend-code";
import { fireEvent, screen } from "@testing-library/react-native";
import { createDiscoverRoutes, OPENING, PERSON } from "./support/discover-fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";

function renderPath(url, routes = {}, account = {}) {
  return renderApp(url, { routes: { ...createDiscoverRoutes(), ...routes }, account });
}

async function renderFeed(routes = {}) {
  const app = await renderPath("/discover", routes);
  await pressButton("Community", "tab");
  return app;
}

describe("feed", () => {
  it("loads the next page at the end of the list", async () => {
    await renderFeed({
      "GET /feed": ({ query }) =>
        query.cursor
          ? { openings: [{ ...OPENING, id: "opening-2", score: 0 }], cursor: null }
          : { openings: [OPENING], cursor: "next" },
    });

    fireEvent(await screen.findByLabelText("4.5 out of 5"), "endReached");

    expect(await screen.findByLabelText("0 out of 5")).toBeOnTheScreen();
  });

  it("filters by followed users", async () => {
    const { api } = await renderFeed();

    await pressButton("Following", "radio");

    expect(api.getRequests("GET /feed").at(-1).query.scope).toBe("following");
  });

  it("reports an opening", async () => {
    const { api } = await renderFeed();

    await pressButton("Options for Etna Rosso");
    await pressButton(/Report this post/);
    await pressButton("Spam", "radio");
    await pressButton("Send report");

    expect(api.getRequests("POST /reports")[0].body).toEqual({
      targetType: "opening",
      targetId: OPENING.id,
      reason: "spam",
      details: "",
    });
  });

  it("removes the openings of a blocked user", async () => {
    await renderFeed();

    await pressButton("Options for Etna Rosso");
    await pressButton(/Block Rui/);
    await pressButton("Block");

    expect(await screen.findByText("Nothing poured yet")).toBeOnTheScreen();
  });
});

describe("profiles", () => {
  it("opens a cellar from the search results", async () => {
    const { getPathname } = await renderFeed();

    await fillField("Search people", "ru");
    await pressButton(/^Rui$/);

    expect(await screen.findByText("Etna Rosso 2021")).toBeOnTheScreen();
    expect(getPathname()).toBe(`/people/${PERSON.id}`);
  });

  it.each([
    ["This cellar is private", { ...PERSON, details: null }],
    ["This profile isn’t available", createHttpError(404, "not_found")],
  ])("shows %j", async (expectedText, response) => {
    await renderPath(`/people/${PERSON.id}`, { "GET /users/:id": response });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("lists a user's followers", async () => {
    await renderPath(`/people/${PERSON.id}`);

    await pressButton(/Followers/);

    expect(await screen.findByText("Follows you")).toBeOnTheScreen();
  });
});

describe("friends", () => {
  it("makes a follower a friend by following back", async () => {
    await renderPath("/friends");

    await pressButton("Followers", "tab");
    await pressButton("Follow Rui");

    expect(await screen.findByText("Friend")).toBeOnTheScreen();
  });

  it("follows the owner of a scanned QR code", async () => {
    const { api } = await renderPath("/friends/add");
    await pressButton("Scan QR", "tab");

    fireEvent(await screen.findByTestId("camera-preview"), "qrCode", createFriendLink("K7M4QX39"));

    expect(await screen.findByText("Etna Rosso 2021")).toBeOnTheScreen();
    expect(api.getRequests("POST /follows/friend-code")[0].body).toEqual({
      friendCode: "K7M4QX39",
    });
  });

  it("fills in the code from a link without following", async () => {
    const { api } = await renderPath("/friends/add?code=K7M4QX39");

    expect(await screen.findByDisplayValue("K7M4QX39")).toBeOnTheScreen();
    expect(api.getRequests("POST /follows/friend-code")).toEqual([]);
  });

  it("explains an unknown code", async () => {
    await renderPath("/friends/add?code=K7M4QX39", {
      "POST /follows/friend-code": createHttpError(404, "not_found"),
    });

    await pressButton("Follow");

    expect(await screen.findByText(/No one has that code/)).toBeOnTheScreen();
  });
});

describe("privacy", () => {
  async function enableSwitch() {
    fireEvent(await screen.findByLabelText("Cellar discoverable"), "valueChange", true);
    await advanceTime(10);
  }

  it("turns the switch on", async () => {
    await renderPath("/privacy");

    await enableSwitch();

    expect(await screen.findByText("On: anyone can find you")).toBeOnTheScreen();
  });

  it("reverts the switch if the change fails", async () => {
    await renderPath("/privacy", { "PATCH /me": createNetworkError() });

    await enableSwitch();

    expect(await screen.findByText(/Not changed/)).toBeOnTheScreen();
    expect(screen.getByText("Off: you are private")).toBeOnTheScreen();
  });

  it("names the household member who keeps a shared cellar private", async () => {
    const members = [{ id: "user-2", displayName: "Jonas", discoverable: false }];

    await renderPath("/privacy", {}, { household: { members } });

    expect(await screen.findByText(/Jonas has it off/)).toBeOnTheScreen();
  });

  it("removes the stored city", async () => {
    await renderPath("/privacy");

    await pressButton(/Forget my city/);

    expect(await screen.findByText("None")).toBeOnTheScreen();
  });

  it("unblocks a user", async () => {
    const { api } = await renderPath("/privacy");

    await pressButton("Unblock Rui");

    expect(api.getRequests(`DELETE /blocks/${PERSON.id}`)).toHaveLength(1);
  });
});
