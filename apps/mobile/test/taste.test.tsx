import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fillField, pressButton, renderApp } from "./support/render-app";
import { createNetworkError } from "./support/stub-api";

const SAVE_ROUTE = "PUT /me/taste-profile";
const ANSWERS = { styles: ["bold-red"], sweetness: 1, body: 4, budgetMax: 20 };
const EMPTY_PROFILE = {
  styles: [],
  sweetness: null,
  body: null,
  budgetMax: null,
  currency: "EUR",
  learnedVector: { ratingCount: 0, weights: {} },
};

function createProfileRoutes(fields = {}) {
  let profile = { ...EMPTY_PROFILE, ...fields };
  return {
    "GET /me/taste-profile": () => profile,
    [SAVE_ROUTE]: ({ body }) => (profile = { ...profile, ...body }),
  };
}

function renderOnboarding(routes = {}) {
  const account = { user: { tourDone: false } };
  return renderApp("/", { account, routes: { ...createProfileRoutes(), ...routes } });
}

function swipeToCard(cardIndex) {
  const contentOffset = { x: cardIndex * Dimensions.get("window").width };
  fireEvent.scroll(screen.getByTestId("tour-pager"), { nativeEvent: { contentOffset } });
}

async function submitQuiz() {
  await pressButton("Bold red", "checkbox");
  for (const optionLabel of ["Dry", "Full", "Up to €20"]) {
    await pressButton("Continue");
    await pressButton(optionLabel, "radio");
  }
  await pressButton("Save");
}

describe("onboarding", () => {
  it("leads a new user through the tour and the quiz to the cellar", async () => {
    const { api } = await renderOnboarding();

    swipeToCard(4);
    await pressButton("Find my taste");
    await submitQuiz();
    await pressButton("Start my cellar");

    expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual(ANSWERS);
    expect(api.getRequests("PATCH /me").map(({ body }) => body)).toContainEqual({ tourDone: true });
    expect(await screen.findByRole("tab", { name: "Cellar", selected: true })).toBeOnTheScreen();
  });

  it("can be skipped without a connection", async () => {
    await renderOnboarding({ "PATCH /me": createNetworkError() });

    await pressButton("Skip the tour");
    await pressButton("Skip the quiz");

    expect(await screen.findByRole("tab", { name: "Cellar" })).toBeOnTheScreen();
  });

  it("keeps the answers when saving fails", async () => {
    await renderOnboarding({ [SAVE_ROUTE]: createNetworkError() });
    await pressButton("Skip the tour");

    await submitQuiz();

    expect(await screen.findByText(/We can’t reach Corkwell/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Up to €20" })).toBeChecked();
  });

  it("replays the tour without the quiz", async () => {
    const { getPathname } = await renderApp("/tour");

    swipeToCard(4);
    await pressButton("Done");

    expect(getPathname()).toBe("/");
  });
});

describe("taste profile", () => {
  it("shows the palate as a chart and in words", async () => {
    const learnedVector = { ratingCount: 3, weights: { "grape:Nebbiolo": 0.2 } };

    await renderApp("/taste", { routes: createProfileRoutes({ ...ANSWERS, learnedVector }) });

    expect(await screen.findByRole("heading", { name: "Full and dry" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: /Body 4 of 5/ })).toBeOnTheScreen();
    expect(screen.getByText("Nebbiolo")).toBeOnTheScreen();
  });

  it("offers the quiz to a user who skipped it", async () => {
    await renderApp("/taste", { routes: createProfileRoutes() });

    await pressButton("Take the quiz");
    await submitQuiz();

    expect(await screen.findByRole("heading", { name: "Full and dry" })).toBeOnTheScreen();
  });

  it("saves a budget typed with a decimal comma and keeps the other answers", async () => {
    const { api } = await renderApp("/taste", { routes: createProfileRoutes(ANSWERS) });

    await pressButton(/Budget/);
    await fillField(/Or your own limit/, "27,50");
    await pressButton("Save");

    expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual({ ...ANSWERS, budgetMax: 27.5 });
    expect(await screen.findByText("Up to €27.50")).toBeOnTheScreen();
  });

  it("rejects a budget that is not an amount", async () => {
    await renderApp("/quiz?question=budget", { routes: createProfileRoutes(ANSWERS) });

    await fillField(/Or your own limit/, "cheap");

    expect(screen.getByText(/Enter the price of one bottle/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("asks before discarding a changed answer", async () => {
    await renderApp("/quiz?question=body", { routes: createProfileRoutes(ANSWERS) });

    await pressButton("Light", "radio");
    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
