import type { Drawings } from "../kit";
import { AIDS } from "./aids";
import { APPLIANCES } from "./appliances";
import { CLOTHES } from "./clothes";
import { FOOD } from "./food";
import { HOME } from "./home";
import { PLACES } from "./places";
import { SCHOOL } from "./school";
import { TOILETING } from "./toileting";
import { TRAVEL } from "./travel";
import { WASHING } from "./washing";

export const OBJECTS: Drawings = {
  ...WASHING,
  ...TOILETING,
  ...CLOTHES,
  ...HOME,
  ...FOOD,
  ...APPLIANCES,
  ...AIDS,
  ...SCHOOL,
  ...PLACES,
  ...TRAVEL,
};
