import type { HairStyle, SkinTone } from "@/constants/likeness";
import type { PictureStyle } from "@/constants/pictures";
import type { PictureRequestBody, SetLikeness } from "@/lib/suggestions/contract";

import { CHILD_SCENES, type ChildScene } from "./childScenes";
import { OBJECT_SCENES } from "./objectScenes";
import { plainWords } from "./plainWords";

// Everything but the subject is fixed, so that the pictures on one board look like a set.

type Recipe = { medium: string; look: string; child: string };

const RECIPES: Record<PictureStyle, Recipe> = {
  illustration: {
    medium: "A friendly flat picture-book illustration",
    look: "Soft rounded shapes in warm, solid colours, with no outlines, gradients or texture.",
    child: "The face is simple and easy to read.",
  },
  pictogram: {
    medium: "A simple pictogram, like a symbol on a communication card",
    look: "Bold, even black outlines around a few large white shapes, with the least detail that reads. No shading or perspective. High contrast, clear when printed small in black and white.",
    child: "Skin, hair and clothes are each one flat colour, and the face is a few dots and lines.",
  },
  realistic: {
    medium: "A realistic studio photograph",
    look: "Natural proportions, true colours and real materials, in soft, even daylight. Sharp focus throughout, with one faint contact shadow.",
    child: "The pose and expression are natural and everyday.",
  },
};

const FRAMING =
  "One subject, centred and whole, seen at eye level with a clear margin, on a plain off-white background. Square format.";
const MANNER = "Gentle and suitable for all ages. No text, lettering, numbers, logos or watermark.";
const NO_PEOPLE = "Objects and places only: an unoccupied still life, with no people.";

const CLOTHES = {
  day: "a teal long-sleeved jumper, navy long trousers, socks and trainers",
  night: "teal long-sleeved pyjamas with long trousers",
};

const SKIN: Record<SkinTone, string> = {
  pale: "pale skin",
  light: "light skin",
  medium: "medium-toned skin",
  tan: "tan skin",
  brown: "brown skin",
  dark: "dark brown skin",
};

const HAIR: Record<HairStyle, (hair: string) => string> = {
  short: (hair) => `short ${hair}`,
  long: (hair) => `long ${hair}`,
  curly: (hair) => `curly ${hair}`,
  coily: (hair) => `coily, afro-textured ${hair}`,
  braids: (hair) => `${hair} in braids`,
  ponytail: (hair) => `${hair} in a ponytail`,
  bald: () => "a bald head",
  headscarf: () => "a plain lilac headscarf covering the head and neck",
};

/** What is unset or absent goes unsaid: many models draw whatever is named, even after "no". */
function describeChild({ skinTone, hairColour, hairStyle, glasses }: SetLikeness): string {
  const hair = hairColour ? `${hairColour} hair` : "hair";
  const features = [
    skinTone && SKIN[skinTone],
    hairStyle ? HAIR[hairStyle](hair) : hairColour && hair,
    glasses && "round glasses",
  ].filter((feature) => typeof feature === "string");
  const list = new Intl.ListFormat("en-GB").format(features);
  return list ? `a school-age child with ${list}` : "a school-age child";
}

function describeAction(scene: ChildScene, wheelchair: boolean): string {
  if (!wheelchair) return scene.doing;
  if (scene.outOfChair) return `${scene.doing}, with their wheelchair parked close by`;
  return `seated in their wheelchair, ${scene.inChair ?? scene.doing}`;
}

/**
 * `key` is the label's confident match in the picture library, if it has one. A child appears only
 * in an allow-listed scene, in our own words. Null means that there is nothing fit to ask for.
 */
export function picturePrompt(
  { label, style, likeness = {} }: PictureRequestBody,
  key: string | null,
): string | null {
  const { medium, look, child } = RECIPES[style];
  const scene = CHILD_SCENES.get(key ?? "");
  if (scene) {
    const action = describeAction(scene, likeness.mobilityAid === "wheelchair");
    const clothes = `The child is fully clothed in ${CLOTHES[scene.clothes ?? "day"]}.`;
    const subject = `${medium}: ${describeChild(likeness)}, ${action}.`;
    return [subject, clothes, look, child, FRAMING, MANNER].join(" ");
  }

  const words = plainWords(label);
  const objects =
    OBJECT_SCENES.get(key ?? "") ??
    (words && `the everyday object or empty place that goes with "${words}"`);
  return objects ? [`${medium}: ${objects}.`, NO_PEOPLE, look, FRAMING, MANNER].join(" ") : null;
}
