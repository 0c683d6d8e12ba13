import type { Drawings } from "../kit";
import { AIDS } from "./aids";
import { BREAKFAST } from "./breakfast";
import { CLOTHES } from "./clothes";
import { FOOD } from "./food";
import { GROOMING } from "./grooming";
import { HOME } from "./home";
import { KITCHEN } from "./kitchen";
import { LAUNDRY } from "./laundry";
import { PLACES } from "./places";
import { ROUTINES } from "./routines";
import { SCHOOL } from "./school";
import { TOILETING } from "./toileting";
import { TRAVEL } from "./travel";
import { WASHING } from "./washing";

export const OBJECTS: Drawings = {
  ...WASHING,
  ...GROOMING,
  ...TOILETING,
  ...CLOTHES,
  ...HOME,
  ...FOOD,
  ...BREAKFAST,
  ...KITCHEN,
  ...LAUNDRY,
  ...AIDS,
  ...SCHOOL,
  ...PLACES,
  ...TRAVEL,
  ...ROUTINES,
};
