import {
  arrow,
  circle,
  COLOURS,
  faint,
  fine,
  lighter,
  line,
  patch,
  shift,
  shine,
  solid,
  type Drawings,
} from "../../kit";
import { bothArms } from "../feelings/gestures";

const { blue, sky, pink, green } = COLOURS;

export const COPING: Drawings = {
  "personal-space": ({ child, friend }) => {
    const kid = child({ pose: "stand", face: "content", turn: 0.4 });
    const pal = friend({ pose: "stand", at: [184, 0], turn: -0.5 });
    const bubble = circle(2, -99, 120);
    return [
      faint(0.4, patch(sky, bubble)),
      line(blue, 4, bubble),
      kid.draw(
        bothArms(kid, (shoulder, side) => ({
          to: shift(shoulder, side * 52, -4),
          hand: "open",
          angle: side * 30,
        })),
      ),
      pal.draw(),
      arrow([110, 38], [10, 38], green, 0, 7),
      arrow([90, 38], [184, 38], green, 0, 7),
    ];
  },

  "chew-gum": ({ child, style }) => {
    const kid = child({ pose: "bust", face: { eyes: "open", brows: "raised", mouth: "blow" } });
    const radius = style === "realistic" ? 14 : 18;
    const [x, y] = shift(kid.mouth, 0, radius * 0.7);
    return [
      kid.draw(),
      solid(pink, circle(x, y, radius)),
      fine(patch(lighter(pink, 0.6), circle(x - radius * 0.4, y - radius * 0.35, radius * 0.22))),
      shine(1.4, `M${x + radius * 0.7} ${y}q0 6-6 7`),
    ];
  },
};
