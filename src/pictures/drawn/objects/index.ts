import type { Drawings } from "../kit";
import { ACTIVE_PLAY_THINGS } from "./activePlay";
import { AIDS } from "./aids";
import { AROUND_THE_HOUSE } from "./aroundTheHouse";
import { BREAKFAST } from "./breakfast";
import { CLASSROOM } from "./classroom";
import { CLOTHES } from "./clothes";
import { COOKING } from "./cooking";
import { DRESSING_THINGS } from "./dressing";
import { FOOD } from "./food";
import { FRUIT } from "./fruit";
import { GARMENTS } from "./garments";
import { GROOMING } from "./grooming";
import { HOME } from "./home";
import { HOUSEHOLD } from "./household";
import { KITCHEN } from "./kitchen";
import { LAUNDRY } from "./laundry";
import { LEARNING } from "./learning";
import { MOUTH_CARE } from "./mouthCare";
import { PASTIMES } from "./pastimes";
import { PLACES } from "./places";
import { PLAY_EQUIPMENT } from "./playEquipment";
import { PRETEND_PLAY } from "./pretendPlay";
import { ROUTINES } from "./routines";
import { SCHOOL } from "./school";
import { SNACKS } from "./snacks";
import { SUPPORTS } from "./supports";
import { TOILETING } from "./toileting";
import { TOWN } from "./town";
import { TOYS } from "./toys";
import { TRAVEL } from "./travel";
import { TREATMENT } from "./treatment";
import { UPKEEP } from "./upkeep";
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
  ...GARMENTS,
  ...LEARNING,
  ...MOUTH_CARE,
  ...PLAY_EQUIPMENT,
  ...SNACKS,
  ...SUPPORTS,
  ...TOYS,
  ...UPKEEP,
  ...ACTIVE_PLAY_THINGS,
  ...AROUND_THE_HOUSE,
  ...CLASSROOM,
  ...COOKING,
  ...DRESSING_THINGS,
  ...PRETEND_PLAY,
  ...TREATMENT,
};
