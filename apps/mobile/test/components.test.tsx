import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Button } from "@/components/ui/Button";
import { LabelArt } from "@/components/ui/LabelArt";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { QueryState } from "@/components/ui/QueryState";
import { ScoreSlider } from "@/components/ui/ScoreSlider";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { describeWindow } from "@/components/ui/WindowStatusBadge";
import { useReportUnsentEdits, useSignOut } from "@/hooks/use-sign-out";
import { advanceTime, fillField, pressButton, renderScreen } from "./support/render-app";
import { createNetworkError } from "./support/stub-api";

describe("ScoreSlider", () => {
  /** The thumb is 28 pt wide, so a track of this width has 50 pt per point, starting at x = 14. */
  const TRACK_WIDTH = 278;

  function ControlledSlider({ onCommit }) {
    const [score, setScore] = useState(null);
    return <ScoreSlider value={score} onChange={setScore} onCommit={onCommit} />;
  }

  async function renderSlider() {
    const onCommit = jest.fn();
    const { services } = await renderScreen(<ControlledSlider onCommit={onCommit} />);
    const slider = screen.getByRole("adjustable", { name: "Your score" });
    fireEvent(slider, "layout", { nativeEvent: { layout: { width: TRACK_WIDTH } } });
    await advanceTime(20);
    return { slider, onCommit, haptics: services.haptics };
  }

  function fireGesture(testId, events) {
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
  }

  it("sets zero as a score", async () => {
    const { slider, onCommit } = await renderSlider();

    fireGesture("score-tap", [{ state: State.END, x: 14 }]);

    expect(slider).toHaveAccessibilityValue({ text: "0 out of 5" });
    expect(onCommit.mock.calls).toEqual([[0]]);
  });

  it("ticks at each half step of a drag and commits the last one", async () => {
    const { onCommit, haptics } = await renderSlider();

    fireGesture("score-drag", [
      { state: State.BEGAN, x: 180 },
      { state: State.ACTIVE, x: 189 },
      { x: 214 },
      { x: 216 },
      { x: 239 },
    ]);

    expect(haptics.playTick).toHaveBeenCalledTimes(3);
    expect(onCommit.mock.calls).toEqual([[4.5]]);
  });

  it("sets no score when a vertical scroll cancels the touch", async () => {
    const { slider } = await renderSlider();

    fireGesture("score-tap", [
      { state: State.BEGAN, x: 150 },
      { state: State.FAILED, x: 150 },
    ]);

    expect(getByGestureTestId("score-drag").config).toMatchObject({
      failOffsetYStart: -8,
      failOffsetYEnd: 8,
    });
    expect(slider).toHaveAccessibilityValue({ text: "No score" });
  });

  it("moves by half a point for a screen reader", async () => {
    const { slider } = await renderSlider();

    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(slider).toHaveAccessibilityValue({ text: "0.5 out of 5" });
  });
});

describe("LabelArt", () => {
  const wine = { name: "Brut Réserve", producer: "Pol Roger", vintage: null };

  it("typesets the producer and vintage of a wine without a photo", async () => {
    await renderScreen(<LabelArt wine={wine} />);

    expect(screen.root).toHaveTextContent(/POL\sROGER\s?NV/);
  });

  it("requests an authenticated thumbnail at list size", async () => {
    const { services, api } = await renderScreen(
      <LabelArt wine={{ ...wine, labelImageKey: "key" }} />,
    );

    expect(services.images.createAuthenticatedSource).toHaveBeenCalledWith(
      `${api.baseUrl}/media/key?size=thumbnail`,
      "access-token",
    );
  });
});

it.each([
  [2020, 2032, "Ready until 2032"],
  [2020, 2027, "Drink this year"],
  [2020, null, "Ready"],
  [2030, null, "Wait until 2030"],
  [null, 2025, "Past since 2025"],
  [null, null, "No window"],
])("describes the window %s to %s as %s", (windowFrom, windowTo, expectedText) => {
  expect(describeWindow({ windowFrom, windowTo }, 2027)).toBe(expectedText);
});

it("searches a picker without regard to accents", async () => {
  const labels = ["Mâcon", ...Array.from({ length: 9 }, (_, index) => `Region ${index}`)];
  await renderScreen(
    <PickerSheet
      visible
      title="Region"
      options={labels.map((label) => ({ value: label, label }))}
    />,
  );

  await fillField("Search", "macon");

  expect(screen.getByRole("radio")).toHaveAccessibleName("Mâcon");
});

it("clamps a number typed into a stepper", async () => {
  const onChange = jest.fn();
  await renderScreen(<Stepper label="Quantity" value={1} max={12} onChange={onChange} />);

  await fillField("Quantity", "120");

  expect(onChange).toHaveBeenCalledWith(12);
});

it("keeps showing a query's data after a failed refetch", async () => {
  const query = { data: "Cached text", error: createNetworkError() };

  await renderScreen(<QueryState query={query}>{(text) => <Text>{text}</Text>}</QueryState>);

  expect(screen.getByText("Cached text")).toBeOnTheScreen();
});

it("warns about the unsent edits of every feature before sign-out", async () => {
  function SignOutButton() {
    useReportUnsentEdits(2);
    useReportUnsentEdits(1);
    return <Button label="Sign out" onPress={useSignOut().confirmSignOut} />;
  }
  await renderScreen(<SignOutButton />);

  await pressButton("Sign out");

  expect(await screen.findByText(/3 changes are saved only on this phone/)).toBeOnTheScreen();
});
