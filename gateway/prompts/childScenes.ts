export type ChildScene = {
  /** What the child is doing. */
  doing: string;
  /** The same from a wheelchair, where `doing` needs feet or another seat. */
  inChair?: string;
  /** In bed, with the wheelchair beside it. */
  outOfChair?: true;
  clothes?: "night";
};

const SCENES: Record<string, string | ChildScene> = {
  // Hygiene
  "brush-teeth": "brushing their teeth with a toothbrush",
  "rinse-spit": "rinsing their mouth with a cup of water at a sink",
  floss: "flossing their teeth with a floss pick",
  "wash-hands": "washing soapy hands under a running tap",
  "dry-hands": "drying their hands on a small towel",
  "wash-face": "wiping one cheek with a damp flannel at a sink",
  "brush-hair": "holding up a hairbrush, ready to use it",
  "wash-hair": "holding a shampoo bottle, with a little foam on their head",
  "dry-hair": "pointing a hair dryer at their head",
  "blow-nose": "blowing their nose into a tissue",
  sunscreen: "dabbing sun cream on their nose, under a bright sun",
  "cover-cough": "coughing into the crook of their elbow",

  // Dressing
  "get-dressed": "straightening the hem of their jumper, beside a pile of folded clothes",
  "coat-on": "zipping up a yellow coat over their jumper",
  "shoes-on": "fastening the strap of one trainer",
  "hang-coat": "hanging a yellow coat on a low peg",
  "pack-bag": "putting a book into an open backpack",
  "pyjamas-on": { doing: "yawning in their pyjamas, under a crescent moon", clothes: "night" },

  // Home
  "wake-up": {
    doing: "sitting up in bed under the duvet and stretching, by a sunny window",
    outOfChair: true,
    clothes: "night",
  },
  sleep: {
    doing: "asleep in bed with the duvet up to their chin, under a crescent moon",
    outOfChair: true,
    clothes: "night",
  },
  nap: { doing: "napping in bed under a light blanket, by a sunny window", outOfChair: true },
  "make-bed": "smoothing the duvet flat on a bed",
  "open-curtains": "pulling curtains open to let the sun in",
  "bedtime-story": {
    doing: "sitting up in bed under the duvet with an open picture book",
    outOfChair: true,
    clothes: "night",
  },
  "eat-breakfast": "eating cereal from a bowl with a spoon",
  "eat-lunch": "eating a sandwich from an open lunchbox",
  "eat-dinner": "eating a plate of food with a knife and fork",
  "eat-snack": "biting into a red apple",
  "drink-water": "drinking from a clear cup of water",
  "sit-at-table": {
    doing: "sitting on a chair at a table, hands resting on top",
    inChair: "pulled up to a table, hands resting on top",
  },
  cook: "stirring a mixing bowl with a wooden spoon",
  "try-a-bite": "lifting one small piece of broccoli on a fork to taste it",
  "take-medicine": "taking a spoonful of medicine from a parent beside them",

  // Chores
  "tidy-toys": "putting toys into a toy box",
  "set-table": "laying a plate, knife and fork on a table",
  "clear-table": {
    doing: "carrying a used plate away from a table",
    inChair: "taking a used plate off a table",
  },
  "wipe-table": "wiping a table with a cloth",
  "wash-dishes": "washing a plate in a sink of bubbles",
  laundry: "dropping towels into a laundry basket",
  "fold-clothes": "folding a T-shirt on a table",
  "take-out-rubbish": "putting a tied rubbish bag into a bin",
  sweep: "sweeping the floor with a broom",
  vacuum: "pushing a vacuum cleaner over a rug",
  "feed-pet": "filling a food bowl for a waiting cat",
  "walk-dog": {
    doing: "walking a small dog on a lead",
    inChair: "rolling along beside a small dog on a lead",
  },
  "water-plants": "watering a pot plant with a watering can",

  // School
  read: "reading an open book",
  write: "writing in a notebook with a pencil",
  draw: "colouring a picture of a sun with crayons",
  paint: "painting at an easel with a brush",
  "cut-and-glue": "cutting coloured paper with safety scissors, beside a glue stick",
  "desk-work": "working on a worksheet at a school desk",
  homework: "working in an exercise book at a table with a lamp",
  "raise-hand": "raising one hand high at a school desk",
  "circle-time": {
    doing: "sitting cross-legged on a round classroom rug ringed with cushions",
    inChair: "at the edge of a round classroom rug ringed with cushions",
  },
  "line-up": {
    doing: "waiting in a line of three pupils in school uniform, facing a classroom door",
    inChair: "in a line of three pupils in school uniform, facing a classroom door",
  },
  assembly: {
    doing: "sitting on the floor of a school hall, facing a teacher in a suit at a lectern",
    inChair: "in a school hall, facing a teacher in a suit at a lectern",
  },
  "use-computer": "typing on a computer keyboard at a desk",
  listen: "listening with one hand cupped to an ear",
  sing: "singing, with music notes in the air",
  exercise: {
    doing: "doing a star jump",
    inChair: "exercising with both arms stretched high and wide",
  },
  "sit-down": {
    doing: "sitting on a small chair, feet flat on the floor",
    inChair: "keeping still, hands resting in their lap",
  },
  "small-group":
    "working at a small table with two pupils in school uniform and a teacher in a cardigan",
  "field-trip":
    "on an outing with a backpack and a friend in a yellow jumper and jeans, beside a school bus",
  "show-and-tell": "holding up a teddy bear to show to three pupils in school uniform",
  "partner-work": "sharing one worksheet at a table with a friend in a yellow jumper and jeans",
  sorting: "sorting red balls and blue cubes into two trays on a table",

  // Therapy and appointments
  talk: "speaking, with an empty speech bubble beside their mouth",
  think: "thinking, with a finger on their chin and a light bulb in a thought bubble",
  "wave-hello": "smiling and waving hello with one raised hand",
  "occupational-therapy":
    "threading large beads on a lace at a table, helped by a therapist in uniform",
  physiotherapy: {
    doing: "balancing on a large exercise ball, guided by a therapist in uniform",
    inChair: "lifting a small dumbbell, guided by a therapist in uniform",
  },
  "use-talker": "pressing a picture button on a communication tablet",
  "take-turns": "passing a toy car to a friend in a yellow jumper and jeans",
  wait: "waiting with hands together, beside a large hourglass",
  "all-done": "smiling with both palms raised, beside a large green tick",
  "ask-help": "holding out a closed jar to a helper's open hand",
  "open-wide": "opening their mouth wide to say ah, as at a check-up",
  weigh: { doing: "standing on weighing scales", inChair: "on a wide platform weighing scale" },
  haircut:
    "wearing a hairdresser's cape over their clothes, beside a hairdresser in an apron who holds a comb and scissors",
  "take-temperature": "having a digital thermometer held to their forehead",
  dentist:
    "wearing a paper bib and opening their mouth for a dentist in uniform who holds a small mirror",
  doctor: "smiling beside a doctor in a white coat who holds up a stethoscope",
  "eye-test": "covering one eye with a paddle and looking at an eye chart of shrinking shapes",
  counselling:
    "talking to a counsellor in a cardigan and jeans who listens from an armchair, holding a notebook",
  "measure-height": "having their height measured against a wall ruler with a level bar on top",
  "blood-pressure":
    "resting one arm on a table, with a blood pressure cuff over the sleeve and a round gauge",
  "wall-push": "pushing against a brick wall with both hands flat",
  "balance-beam": {
    doing: "balancing along a low wooden beam with both arms out",
    inChair: "holding both arms out to balance, beside a low wooden beam",
  },
  "therapy-ball": {
    doing: "bouncing on a large exercise ball",
    inChair: "rolling a large exercise ball with one hand",
  },

  // Outings
  walk: { doing: "walking along a path", inChair: "rolling along a path" },
  run: {
    doing: "running along a path",
    inChair: "racing towards a chequered flag, pushing the wheels fast",
  },
  "hold-hands": "holding hands with a parent in a coat and jeans",
  "seat-belt": {
    doing: "fastening the seat belt in a car's booster seat",
    inChair: "inside a van, fastening the seat belt",
  },
  "wave-goodbye": "waving goodbye to a friend in a yellow jumper and jeans who is leaving",
  "ride-bike": {
    doing: "riding a bicycle, wearing a helmet",
    inChair: "wearing a helmet and turning the cranks of a clip-on handcycle",
  },
  "cross-road": "going over a zebra crossing beside a parent in a coat and jeans",
  "go-shopping": {
    doing: "pushing a small shopping trolley of groceries",
    inChair: "with a shopping basket of groceries on their lap",
  },

  // Play
  "play-toys": "playing with a toy plane, a toy train and a teddy bear",
  "build-blocks": "stacking a tower of coloured blocks on a table",
  "play-dough": "rolling out play dough on a table",
  "blow-bubbles": "blowing soap bubbles through a wand",
  "play-ball": "throwing a bright ball with both hands",
  swing: { doing: "swinging on a playground swing", inChair: "on an accessible platform swing" },
  trampoline: {
    doing: "bouncing on a small trampoline",
    inChair: "bouncing gently on an accessible ground-level trampoline",
  },
  "use-tablet": "tapping the screen of a tablet computer",
  "watch-tv": "watching a cartoon on a television",
  dance: "dancing with arms in the air, among music notes",
  "play-together":
    "building one tower of blocks at a table with a friend in a yellow jumper and jeans",
  "sand-play": "filling a bucket with a spade at a raised sand tray",
  "water-play": "pouring a cup of water into a raised water tray that holds a toy boat",
  "hide-and-seek":
    "covering their eyes to count, while a friend in a yellow jumper and jeans peeps round a tree",
  "jump-in-puddles": {
    doing: "splashing in a puddle in red rain boots",
    inChair: "rolling through a puddle with a big splash",
  },
  "climbing-wall": {
    doing: "climbing a low wall of coloured holds above a thick mat",
    inChair: "reaching for the coloured holds of a climbing wall",
  },
  gymnastics: "holding a pair of gymnastic rings above a thick mat",
  tickles: "giggling as a large pink feather brushes their cheek",

  // Calm
  "deep-breaths": "breathing out slowly with eyes closed, curls of air drifting away",
  "count-to-ten": "counting on ten raised fingers",
  "wear-headphones": "wearing ear defenders and looking relaxed",
  "squeeze-ball": "squeezing a soft ball in one hand",
  "weighted-blanket": "resting with a thick quilted blanket around their shoulders",
  "quiet-corner": {
    doing: "resting among cushions at the open front of a play tent",
    inChair: "resting under a canopy in a corner with cushions",
  },
  "take-break": {
    doing: "resting on a beanbag",
    inChair: "resting with a cushion behind their head",
  },
  stretch: "stretching both arms high above their head",
  hug: "hugging a parent in a cardigan and jeans, both smiling",
  "cuddle-toy": "hugging a teddy bear",
  "quiet-voice": "holding one finger to their lips, beside a small empty speech bubble",
  "chew-gum": "blowing a pink bubble of chewing gum",
  "personal-space":
    "holding both arms out inside a wide ring on the floor, with a friend in a yellow jumper and jeans outside it",
  "close-eyes": "keeping still with eyes gently closed",
  beanbag: { doing: "sunk into a big purple beanbag", inChair: "beside a big purple beanbag" },

  // Manners
  stop: "holding up one flat hand, beside a plain red eight-sided sign",
  "high-five": "giving a high five to a friend in a yellow jumper and jeans",
  choose: "pointing to one of two picture cards, which show a ball and a teddy bear",
  "thank-you": "holding a wrapped present and signing thank you, with a flat hand at their chin",
  "gentle-hands": "resting one open hand gently on a friend's arm",

  // Feelings
  happy: "looking happy, with a wide smile",
  sad: "looking sad, with one tear on their cheek",
  angry: "looking angry, with a frown and folded arms",
  scared: "looking scared, with wide eyes and hands near their face",
  worried: "looking worried, with a creased brow and clasped hands",
  tired: "looking tired, yawning and rubbing one eye",
  bored: "looking bored, with one cheek propped on a fist, under a wall clock",
  calm: "looking calm, with a soft smile and relaxed shoulders",
  excited: "looking excited, beaming with both fists in the air",
  silly: "pulling a silly face, with both hands waggling beside their ears",
  proud: "looking proud, with hands on hips and a gold medal over their jumper",
  embarrassed: "looking embarrassed, blushing and glancing down",
  surprised: "looking surprised, with raised eyebrows and a round mouth",
  confused: "looking confused, scratching their head",
  "too-loud": "wincing with both hands over their ears",
  "feel-sick": "looking queasy, with one hand over their mouth",
  hurt: "wincing at a small plaster on the back of their hand",
  hungry: "looking hungry, with a sandwich in a thought bubble",
  "feel-hot": "fanning their face under a blazing sun",
  "feel-cold": "shivering with arms wrapped around themselves, among snowflakes",
};

/** The allow-list, by picture key: the only subjects for which a model is asked to draw a child. */
export const CHILD_SCENES: ReadonlyMap<string, ChildScene> = new Map(
  Object.entries(SCENES).map(([key, scene]) => [
    key,
    typeof scene === "string" ? { doing: scene } : scene,
  ]),
);
