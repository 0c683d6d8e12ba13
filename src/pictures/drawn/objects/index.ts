import type { Drawings } from "../kit";
import { AIDS } from "./aids";
import { BREAKFAST } from "./breakfast";
import { CLOTHES } from "./clothes";
import { FOOD } from "./food";
import { FRUIT } from "./fruit";
import { GROOMING } from "./grooming";
import { HOME } from "./home";
import { HOUSEHOLD } from "./household";
import { KITCHEN } from "./kitchen";
import { LAUNDRY } from "./laundry";
import { PASTIMES } from "./pastimes";
import { PLACES } from "./places";
import { ROUTINES } from "./routines";
import { SCHOOL } from "./school";
import { TOILETING } from "./toileting";
import { TOWN } from "./town";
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
  ...FRUIT,
  ...HOUSEHOLD,
  ...PASTIMES,
  ...TOWN,
};
