import { animals } from "./animals";
import { basics } from "./basics";
import { calm } from "./calm";
import { celebrations } from "./celebrations";
import { chores } from "./chores";
import { clothes } from "./clothes";
import { feelings } from "./feelings";
import { food } from "./food";
import { health } from "./health";
import { home } from "./home";
import { hygiene } from "./hygiene";
import { meals } from "./meals";
import { nature } from "./nature";
import { people } from "./people";
import { places } from "./places";
import { play } from "./play";
import { school } from "./school";
import { sport } from "./sport";
import { talk } from "./talk";
import { travel } from "./travel";
import { work } from "./work";

/**
 * The allow-list, read only by the build. A row is `key | name | art | words`;
 * docs/pictures.md explains each cell.
 */
export const ROWS = {
  home,
  hygiene,
  clothes,
  meals,
  food,
  school,
  play,
  sport,
  calm,
  feelings,
  talk,
  chores,
  health,
  people,
  places,
  travel,
  work,
  animals,
  nature,
  celebrations,
  basics,
};
