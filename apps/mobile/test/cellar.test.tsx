import { FlashList } from "@shopify/flash-list";
import { act, screen } from "@testing-library/react-native";
import { focusManager } from "@tanstack/react-query";
import { USER_ID } from "./support/account-fixtures";
import {
  createBottle,
  createCellarRoutes,
  createOpening,
  createPlace,
} from "./support/cellar-fixtures";
import { fillField, pressButton, renderApp } from "./support/render-app";
import { createHttpError } from "./support/stub-api";

const [BASEMENT, FRIDGE] = ["Basement", "Fridge"].map(createPlace);
const BAROLO = createBottle({ vintage: 2016, quantity: 2, placeId: BASEMENT.id });
const MACON = createBottle({ name: "Mâcon", vintage: 2022, colour: "white" });
const BRUT = createBottle({ name: "Brut", colour: "sparkling" });
const CELLAR = { bottles: [BRUT, MACON, BAROLO], places: [BASEMENT, FRIDGE] };
const JONAS = { id: "jonas", displayName: "Jonas", relation: "household" };

function renderCellar(url: string, cellar = {}, routes = {}) {
  const cellarRoutes = createCellarRoutes({ ...CELLAR, ...cellar });
  return renderApp(url, {
    routes: { ...cellarRoutes, "GET /me/companions": { users: [JONAS] }, ...routes },
  });
}

function getRowTitles() {
  const rows = screen.queryAllByRole("button", { name: /, \d+ bottles?, / });
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]);
}

describe("cellar list", () => {
  it("offers to scan or to add manually when the cellar is empty", async () => {
    await renderCellar("/", { bottles: [] });

    expect(await screen.findByRole("button", { name: "Scan a label" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add manually" })).toBeOnTheScreen();
  });

  it("shows an error, not an empty cellar, when the first sync fails", async () => {
    await renderApp("/");

    expect(await screen.findByRole("heading", { name: "No connection" })).toBeOnTheScreen();
  });

  it("says that a search has no matches, not that the cellar is empty", async () => {
    await renderCellar("/");

    await fillField("Search your cellar", "zzz");

    expect(await screen.findByRole("heading", { name: "No matches" })).toBeOnTheScreen();
    expect(screen.queryByText("Start your cellar")).toBeNull();
  });

  it("shows NV and sorts it after the vintages", async () => {
    await renderCellar("/");

    await pressButton("Sort");
    await pressButton("Vintage, oldest first", "radio");

    expect(getRowTitles()).toContain("Brut NV");
    // FlashList positions recycled rows absolutely, so the tree is not in display order.
    expect(screen.UNSAFE_getByType(FlashList).props.data).toEqual([BAROLO, MACON, BRUT]);
  });

  it("applies the filter in a link", async () => {
    await renderCellar(`/?placeId=${BASEMENT.id}`);

    expect(await screen.findByText("1 wine · Basement")).toBeOnTheScreen();
  });

  it("shows where a white wine went when it is saved with the Red filter on", async () => {
    await renderCellar("/");
    await pressButton("Colour");
    await pressButton("Red", "checkbox");
    await pressButton("Show 1 wine");

    await pressButton("Add manually");
    await fillField("Name", "Soave");
    await pressButton("White", "radio");
    await pressButton("Save");

    expect(await screen.findByText("Just saved, outside this selection")).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(["Soave NV", "Barolo 2016"]);
  });

  it("flags an imported row without a colour for review", async () => {
    await renderCellar("/", { bottles: [BAROLO, createBottle({ name: "Cuvée", colour: null })] });

    await pressButton("Review");

    expect(getRowTitles()).toEqual(["Cuvée NV"]);
  });

  it("shows another member's change when the app returns to the foreground", async () => {
    const { api } = await renderCellar("/");
    api.setRoutes(createCellarRoutes({ bottles: [{ ...BAROLO, quantity: 7 }] }));

    act(() => focusManager.onFocus());

    expect(
      await screen.findByRole("button", { name: /^Barolo 2016, 7 bottles/ }),
    ).toBeOnTheScreen();
  });
});

describe("bottle detail", () => {
  it("disables Open at quantity 0", async () => {
    await renderCellar(`/bottles/${BAROLO.id}`, { bottles: [{ ...BAROLO, quantity: 0 }] });

    expect(await screen.findByRole("button", { name: "Open" })).toBeDisabled();
  });

  it("asks the sommelier about the bottle", async () => {
    const { getPathname } = await renderCellar(`/bottles/${BAROLO.id}`);

    await pressButton("Ask sommelier");

    expect(getPathname()).toBe("/sommelier");
    expect(await screen.findAllByText(/Barolo 2016/)).not.toHaveLength(0);
  });

  it("splits the row when some of its bottles are moved", async () => {
    await renderCellar(`/bottles/${BAROLO.id}`);

    await pressButton("Move");
    await pressButton("Fridge", "radio");
    await pressButton("Decrease bottles");
    await pressButton("Move 1 bottle");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Barolo.*1 bottle.*Fridge/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Barolo.*1 bottle.*Basement/ })).toBeOnTheScreen();
  });

  it("keeps the ratings of a deleted bottle under Opened bottles", async () => {
    const opening = createOpening(BAROLO, { ratings: [{ userId: USER_ID, score: 4.5, note: "" }] });
    await renderCellar(`/bottles/${BAROLO.id}`, { openings: [opening] });

    await pressButton("Delete wine");
    await pressButton("Delete");
    await pressButton("Opened bottles");

    expect(await screen.findByLabelText("4.5 out of 5")).toBeOnTheScreen();
  });
});

describe("opening and rating", () => {
  it("sends the chosen participants and place", async () => {
    const { api } = await renderCellar(`/bottles/${BAROLO.id}`);

    await pressButton("Open");
    await pressButton("Jonas", "checkbox");
    await pressButton("Fridge", "radio");
    await pressButton("Open and rate");

    expect(api.getRequests("POST /openings")[0].body).toMatchObject({
      bottleId: BAROLO.id,
      participantIds: [USER_ID, JONAS.id],
      placeId: FRIDGE.id,
    });
  });

  it("sends no score for an untouched slider", async () => {
    const opening = createOpening(BAROLO);
    const { api } = await renderCellar(`/openings/${opening.id}`, { openings: [opening] });

    await fillField("Your note", "Roses");
    await pressButton("Save rating");

    expect(api.getRequests("PUT /openings/:id/rating")[0].body).toMatchObject({
      score: null,
      note: "Roses",
    });
  });

  it.each([
    ["openings", 23, 1],
    ["openings", 25, 0],
    ["guestOpenings", 1, 0],
  ])(
    "for %s opened %d hours ago, shows %d Undo buttons",
    async (table, ageInHours, buttonCount) => {
      const openedAt = new Date(Date.now() - ageInHours * 3_600_000).toISOString();
      const opening = createOpening(BAROLO, { openedAt });
      await renderCellar(`/openings/${opening.id}`, { [table]: [opening] });

      await screen.findByRole("heading", { name: "Rate this pour" });

      expect(screen.queryAllByRole("button", { name: "Undo open" })).toHaveLength(buttonCount);
    },
  );

  it("keeps a half-typed note when the open is refused, and saves it with the wine", async () => {
    const { api } = await renderCellar(`/bottles/${BAROLO.id}`);
    await pressButton("Open");
    await pressButton("Open and rate");
    await fillField("Your note", "Roses and tar");

    api.setRoutes({
      "POST /openings": createHttpError(409, "bottle_empty"),
      "PUT /openings/:id/rating": createHttpError(404, "not_found"),
    });
    act(() => focusManager.onFocus());
    await screen.findByText("Someone in your household opened the last bottle first.");
    await pressButton("Save rating");
    await pressButton("Keep my note with this wine");

    expect(api.getRequests("PATCH /bottles/:id")[0].body.notes).toContain("Roses and tar");
  });
});

describe("places", () => {
  it("refuses a name that differs from an existing one only in case", async () => {
    await renderCellar("/places");

    await pressButton("Add a place");
    await fillField("Place name", " fridge ");
    await pressButton("Save place");

    expect(await screen.findByText("You already have a place called Fridge.")).toBeOnTheScreen();
  });

  it("renames a place and keeps its bottle count", async () => {
    await renderCellar("/places");

    await pressButton("Rename Basement");
    await fillField("Place name", "Cave");
    await pressButton("Save place");

    expect(await screen.findByRole("button", { name: "Cave" })).toHaveTextContent(/2 bottles/);
  });

  it("keeps the bottles of a deleted place", async () => {
    await renderCellar("/places");

    await pressButton("Delete Basement");
    await pressButton("Delete");
    await pressButton("Back");

    expect(
      screen.getByRole("button", { name: "Barolo 2016, 2 bottles, No window" }),
    ).toBeOnTheScreen();
  });
});
