import * as fc from "fast-check";

import { type FacePlan, planFace, wordsFontSize } from "./face";
import { planFrame } from "./frame";
import { inReadingOrder, type Rect, type Size } from "./geometry";
import { fitLabel, type MeasuredLabel, measureLabel, wrapLabels } from "./labelFit";
import { planChoices, planFirstThen, planPage } from "./layouts";
import { offsetShowing, planStrip, STRIP_EDGE, stepsReached } from "./strip";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const RUNS = { seed: 2, numRuns: 100 };

const devices = fc.oneof(
  fc.constantFrom(
    { window: { width: 320, height: 568 }, insets: NO_INSETS },
    { window: { width: 568, height: 320 }, insets: NO_INSETS },
    { window: { width: 390, height: 844 }, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
    { window: { width: 844, height: 390 }, insets: { top: 0, left: 47, right: 47, bottom: 21 } },
  ),
  fc
    .tuple(fc.integer({ min: 320, max: 1100 }), fc.integer({ min: 568, max: 1400 }), fc.boolean())
    .map(([short, long, sideways]) => ({
      window: sideways ? { width: long, height: short } : { width: short, height: long },
      insets: NO_INSETS,
    })),
);
const stages = (paged: boolean) =>
  devices.map(({ window, insets }) => planFrame(window, insets, 64, paged).stage);
const fontScales = fc.constantFrom(0.85, 1, 1.3, 2);
const label = fc
  .oneof(
    fc.constantFrom("Shoes", "Put your reading book in your school bag", "تنظيف الأسنان"),
    fc.constantFrom(..."Wm歯😀").map((character) => character.repeat(40)),
    fc.string({ unit: fc.constantFrom(..."aeimW ж歯😀"), minLength: 1, maxLength: 40 }),
  )
  .map(measureLabel);
const labels = (minLength: number, maxLength: number) =>
  fc.array(label, { minLength, maxLength, size: "max" });

function expectApartWithin(rects: Rect[], { width, height }: Size) {
  rects.forEach((a, index) => {
    expect(Math.min(a.left, a.top)).toBeGreaterThanOrEqual(0);
    expect(a.left + a.width).toBeLessThanOrEqual(width + 0.01);
    expect(a.top + a.height).toBeLessThanOrEqual(height + 0.01);
    expect(Math.min(a.width, a.height)).toBeGreaterThanOrEqual(64);
    const overlapping = rects
      .slice(0, index)
      .filter((b) => a.left < b.left + b.width && b.left < a.left + a.width)
      .filter((b) => a.top < b.top + b.height && b.top < a.top + a.height);
    expect(overlapping).toEqual([]);
  });
}

function expectFit(measured: MeasuredLabel[], card: Size, face: FacePlan) {
  const room = card.height - 2 * face.padding;
  const text = wrapLabels(measured, face.label.width, face.fontSize).height;
  expect(face.beside ? Math.max(text, face.picture) : text + face.picture).toBeLessThanOrEqual(
    room,
  );
  expect(face.picture).toBeGreaterThanOrEqual(24);
  for (const each of measured) {
    const alone = wrapLabels([each], face.words.width, wordsFontSize(each, face));
    expect(alone.height).toBeLessThanOrEqual(room);
  }
}

test("controls and cards keep apart and inside the safe area", () => {
  fc.assert(
    fc.property(devices, fc.boolean(), ({ window, insets }, paged) => {
      const { bottomLeft, bottomRight, ...always } = planFrame(window, insets, 64, paged);
      const rects = [...Object.values(always), ...(paged ? [bottomLeft, bottomRight] : [])];
      expectApartWithin(
        rects.map((r) => ({ ...r, left: r.left - insets.left, top: r.top - insets.top })),
        {
          width: window.width - insets.left - insets.right,
          height: window.height - insets.top - insets.bottom,
        },
      );
    }),
    RUNS,
  );
});

test("first/then fits in every phase, and Then grows", () => {
  fc.assert(
    fc.property(stages(false), label, fontScales, (stage, measured, scale) => {
      const [start, then] = (["start", "then", "finished"] as const).map((phase) => {
        const { panels, allDone } = planFirstThen(stage, phase, scale);
        const areas = panels.map(({ area }) => area);
        expectApartWithin(phase === "finished" ? [...areas, allDone] : areas, stage);
        for (const { card } of panels)
          expectFit([measured], card, planFace([measured], card, scale));
        return areas[1]!.width * areas[1]!.height;
      });
      expect(then).toBeGreaterThan(start! * 1.25);
    }),
    RUNS,
  );
});

test("every choice shows at once, either way round", () => {
  fc.assert(
    fc.property(stages(false), labels(2, 6), fontScales, (stage, measured, scale) => {
      const { cards, face } = planChoices(measured, stage, scale);
      expectApartWithin(cards, stage);
      expectApartWithin(
        cards.map((card) => inReadingOrder(card, stage, true)),
        stage,
      );
      expectFit(measured, cards[0]!, face);
    }),
    RUNS,
  );
});

test("one card and twenty dots fit", () => {
  fc.assert(
    fc.property(stages(true), label, fontScales, (stage, measured, scale) => {
      const { card, dots, pitch } = planPage(stage, 20);
      expectApartWithin([card], stage);
      expectFit([measured], card, planFace([measured], card, scale));
      expect(dots.top + dots.height).toBeLessThanOrEqual(stage.height + 0.01);
      expect(pitch * 20).toBeLessThanOrEqual(dots.width + 0.01);
      expect(pitch).toBeGreaterThan(12);
    }),
    RUNS,
  );
});

test("a strip fits its labels, and any step can be brought wholly into view", () => {
  const offsets = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.tuple(stages(false), labels(1, 20), fc.boolean(), fontScales),
      fc.nat(19),
      offsets,
      ([stage, measured, finished, scale], pick, scrolled) => {
        const plan = planStrip(measured, stage, finished, scale);
        expectApartWithin(plan.cards, plan.content);
        expectFit(measured, plan.cards[0]!, plan.face);

        const index = pick % measured.length;
        const { left, top, width, height } = plan.cards[index]!;
        const [start, length] = plan.horizontal ? [left, width] : [top, height];
        const offset = offsetShowing(plan, index, scrolled * plan.furthest);
        expect(start - STRIP_EDGE).toBeGreaterThanOrEqual(offset - 0.01);
        expect(start - STRIP_EDGE + length).toBeLessThanOrEqual(offset + plan.visible + 0.01);
        expect(stepsReached(plan, offset)).toBeGreaterThan(index);
      },
    ),
    RUNS,
  );
});

describe("on a phone", () => {
  const { stage } = planFrame({ width: 390, height: 844 }, NO_INSETS, 64, false);
  const routine = Array(20).fill(measureLabel("Put your reading book in your school bag"));

  test("the strip stays put while the current and next steps show", () => {
    expect(offsetShowing(planStrip(routine, stage, false, 1), 1, 0)).toBe(0);
  });

  test("200% text makes the strip's labels twice the readable size", () => {
    expect(planStrip(routine, stage, false, 2).face.fontSize).toBeGreaterThanOrEqual(34);
  });

  test("an ordinary word shrinks to stay whole, and an endless one is split", () => {
    const box = { width: 200, height: 200 };
    const word = measureLabel("Trampoline");
    expect(wrapLabels([word], 200, fitLabel(word, box, 48)).splitsWord).toBe(false);
    expect(fitLabel(measureLabel("a".repeat(40)), box, 48)).toBeGreaterThan(24);
  });
});
