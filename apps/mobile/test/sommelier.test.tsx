import { screen } from "@testing-library/react-native";
import {
  BAROLO,
  CELLAR_ROUTES,
  CONVERSATION,
  createChatHandler,
  createMessage,
  WINE_TO_BUY,
} from "./support/chat-fixtures";
import { fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError, createNetworkError } from "./support/stub-api";

// Under the Reanimated mock, the swipe gesture of a cellar row logs a worklet warning.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => (props) => props.children);

const CHAT_ROUTE = "POST /ai/chat";
const UNAVAILABLE_MESSAGE = "The sommelier is unavailable, try again";

function renderChat(chatHandler: unknown = createChatHandler(), url = "/sommelier") {
  return renderApp(url, { routes: { ...CELLAR_ROUTES, [CHAT_ROUTE]: chatHandler } });
}

async function sendMessage(text = "Roast lamb") {
  await fillField("Message", text);
  await pressButton("Send");
}

describe("replies", () => {
  it("opens a cited bottle from its card", async () => {
    const citedBottles = [{ bottleId: BAROLO.id, wine: BAROLO, matchScore: 94, paragraphIndex: 0 }];
    const { getPathname } = await renderChat(createChatHandler({ citedBottles }));

    await pressButton("What should I open tonight?");
    await pressButton(/B4 · 2 left/);

    expect(getPathname()).toBe(`/bottles/${BAROLO.id}`);
  });

  it("renders emphasis and leaves links and images as text", async () => {
    await renderChat(createChatHandler({ text: "**Barolo** [shop](/shop) ![label](/label.png)" }));

    await sendMessage();

    expect(await screen.findByText("Barolo")).toHaveStyle({ fontFamily: "Inter_600SemiBold" });
    expect(screen.getByText("[shop](/shop) ![label](/label.png)")).toBeOnTheScreen();
  });

  it("saves a wine to buy to the wishlist", async () => {
    const { api } = await renderChat(createChatHandler({ winesToBuy: [WINE_TO_BUY] }));
    api.setRoutes({ "GET /wishlist": { items: [] }, "POST /wishlist": ({ body }) => body });
    await sendMessage();

    await pressButton("Save Langhe Nebbiolo to wishlist");

    expect(api.getRequests("POST /wishlist")[0].body).toMatchObject({
      wine: { name: "Langhe Nebbiolo" },
    });
  });

  it("sends a suggested follow-up in the same conversation", async () => {
    const { api } = await renderChat(createChatHandler({ suggestions: ["Something cheaper"] }));
    await sendMessage();

    await pressButton("Something cheaper");

    expect(api.getRequests(CHAT_ROUTE)[1].body).toEqual({
      text: "Something cheaper",
      conversationId: CONVERSATION.id,
    });
  });

  it("updates the usage meter", async () => {
    await renderChat();

    await sendMessage();

    expect(await screen.findByText("1 of 20 used this month")).toBeOnTheScreen();
  });
});

describe("composer", () => {
  it("adds one phrase per chip and replaces an earlier choice", async () => {
    await renderChat();

    for (const [chipLabel, option] of [
      ["Dish", "Steak"],
      ["Budget", "Under €50"],
      ["Occasion", "Date night"],
      ["Budget", "Under €20"],
    ]) {
      await pressButton(chipLabel);
      await pressButton(option, "radio");
    }

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Steak, date night, under €20");
  });

  it("disables sending above 2,000 characters", async () => {
    await renderChat();

    await fillField("Message", "a".repeat(2001));

    expect(screen.getByText("1 character over the limit of 2,000.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("prefills the question param without sending it", async () => {
    const { api } = await renderChat(createChatHandler(), "/sommelier?question=Tannin");

    expect(await screen.findByDisplayValue("Tannin")).toBeOnTheScreen();
    expect(api.getRequests(CHAT_ROUTE)).toEqual([]);
  });
});

describe("failures", () => {
  it.each([
    ["a timeout", createNetworkError("timeout")],
    ["a server error", createHttpError(500, "internal_error")],
  ])("keeps the text after %s", async (_description, error) => {
    await renderChat(error);

    await sendMessage("Roast lamb");

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Roast lamb");
  });

  it("returns from the paywall to the text", async () => {
    await renderChat(createHttpError(402, "ai_limit_reached"));
    await sendMessage("Roast lamb");

    await pressButton("Close");

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Roast lamb");
  });

  it("starts a new conversation when the current one is full", async () => {
    const { api } = await renderChat();
    await sendMessage();
    api.setRoutes({ [CHAT_ROUTE]: createHttpError(409, "conversation_full") });
    await sendMessage("Oysters");

    await pressButton("Retry");

    expect(api.getRequests(CHAT_ROUTE)[2].body).toEqual({ text: "Oysters" });
  });
});

describe("a bottle that is still queued", () => {
  async function askAboutQueuedBottle() {
    const app = await renderChat(createChatHandler(), "/bottles/new");
    await fillField("Name", "Morgon");
    await pressButton("Red", "radio");
    await pressButton("Save");
    await pressButton(/Morgon/);
    await pressButton("Ask sommelier");
    return app;
  }

  it("is synced before the question is sent", async () => {
    const { api } = await askAboutQueuedBottle();
    const syncedBottleIds = [];
    api.setRoutes({
      "POST /bottles": ({ body }) => void syncedBottleIds.push(body.id),
      [CHAT_ROUTE]: (request) =>
        syncedBottleIds.includes(request.body.bottleId)
          ? createChatHandler()(request)
          : createHttpError(404, "not_found"),
    });

    await pressButton("Is it ready to drink?");

    expect(await screen.findByText("Open the Barolo.")).toBeOnTheScreen();
  });

  it("is not asked about while the sync fails", async () => {
    const { api } = await askAboutQueuedBottle();

    await pressButton("Is it ready to drink?");

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(api.getRequests(CHAT_ROUTE)).toEqual([]);
  });
});

describe("saved conversations", () => {
  async function reopenConversation() {
    const app = await renderChat();
    const messages = [createMessage({ role: "user", text: "Risotto" }), createMessage({})];
    app.api.setRoutes({
      "GET /conversations": { conversations: [CONVERSATION], cursor: null },
      "GET /conversations/:id": { ...CONVERSATION, messages },
      "DELETE /conversations/:id": null,
    });
    await pressButton("Conversations");
    await pressButton(/^Mushroom risotto/);
    return app;
  }

  it("shows the messages of a reopened conversation", async () => {
    await reopenConversation();

    expect(await screen.findByText("Open the Barolo.")).toBeOnTheScreen();
  });

  it("clears the chat when its conversation is deleted", async () => {
    await reopenConversation();

    await pressButton("Conversations");
    await pressButton("Delete Mushroom risotto");
    await pressButton("Delete");
    await pressButton("Back");

    expect(await screen.findByText("What are we drinking?")).toBeOnTheScreen();
  });
});
