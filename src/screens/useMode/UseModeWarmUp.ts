import { useEffect } from "react";
import Animated from "react-native-reanimated";

import { planFace } from "@/lib/useMode/face";
import { measureLabel } from "@/lib/useMode/labelFit";
import { keepScreenAwake } from "@/platform/keepAwake";

import { BoardInUse } from "./BoardInUse";
import { Choices } from "./Choices";
import { Control } from "./Control";
import { ExitButton } from "./ExitButton";
import { Face } from "./Face";
import { FirstThen } from "./FirstThen";
import { Mark } from "./Mark";
import { Pages } from "./Pages";
import { SpeakButton } from "./SpeakButton";
import { StepCard } from "./StepCard";
import { Strip } from "./Strip";
import { UseModeScreen } from "./UseModeScreen";

const BETWEEN_PARTS_MS = 50;

// A module runs when it is first named, which would otherwise be as the first board opens.
const PARTS: (() => unknown)[] = [
  () => [UseModeScreen, BoardInUse, keepScreenAwake],
  () => [ExitButton, SpeakButton, Control],
  () => [StepCard, Face, Mark],
  () => planFace([measureLabel("Shoes on")], { width: 300, height: 300 }, 1),
  () => [Strip, FirstThen, Pages, Choices],
  () => Animated,
];

/** Readies Use Mode's code while Home is being read, a part at a time so that no tap waits long. */
export function UseModeWarmUp(): null {
  useEffect(() => {
    const timers = PARTS.map((part, index) => setTimeout(part, index * BETWEEN_PARTS_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
  return null;
}
