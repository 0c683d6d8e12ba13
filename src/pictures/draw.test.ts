import { UNSET_LIKENESS } from "@/constants/likeness";
import { PICTURE_STYLES, WORDS_ONLY_KEY } from "@/constants/pictures";

const request = (key, style = "illustration", likeness = null) => ({ key, style, likeness });
const idsIn = (svg) => [...svg.matchAll(/ id="([^"]+)"/g)].map(([, id]) => id);

let draw;
let directory;
beforeEach(async () => {
  jest.resetModules();
  draw = await import("./draw");
  directory = await import("./generated/directory");
});

test("a picture can be peeked at once it has loaded", async () => {
  expect(draw.peekPicture(request("bus"))).toBeUndefined();
  const svg = await draw.loadPicture(request("bus"));
  expect(svg).toMatch(/^<svg xmlns="http:\/\/www.w3.org\/2000\/svg" viewBox="[^"]+">.+<\/svg>$/);
  expect(draw.peekPicture(request("bus"))).toBe(svg);
  expect(draw.peekPicture(request("bus", "realistic"))).toBeUndefined();
});

test("the three styles differ", async () => {
  const all = await Promise.all(PICTURE_STYLES.map((s) => draw.loadPicture(request("apple", s))));
  expect(new Set(all).size).toBe(3);
});

test.each([WORDS_ONLY_KEY, "from-a-newer-version", "", "constructor", "__proto__"])(
  "%p has no picture",
  async (key) => {
    expect(await draw.loadPicture(request(key))).toBeNull();
    expect(draw.peekPicture(request(key))).toBeNull();
  },
);

test.each(["brush-teeth", "portrait", "portrait-full"])(
  "%s follows the likeness and loads no set artwork",
  async (key) => {
    const loaders = directory.LOADERS.illustration;
    const spies = loaders.map((_, n) => (loaders[n] = jest.fn()));
    const plain = await draw.loadPicture(request(key));
    const likeness = { ...UNSET_LIKENESS, skinTone: "dark", glasses: true };
    expect(plain).toContain("<svg");
    expect(draw.peekPicture(request(key, "illustration", likeness))).not.toBe(plain);
    expect(spies.filter((spy) => spy.mock.calls.length > 0)).toEqual([]);
  },
);

test("a failed download rejects, and the next call tries again", async () => {
  const loaders = directory.LOADERS.illustration;
  const shard = directory.SHARD_OF.get("bus");
  loaders[shard] = jest.fn(loaders[shard]).mockRejectedValueOnce(new Error("offline"));
  await expect(draw.loadPicture(request("bus"))).rejects.toThrow("offline");
  expect(draw.peekPicture(request("bus"))).toBeUndefined();
  expect(await draw.loadPicture(request("bus"))).toContain("<svg");
});

test("two copies of a picture share no id, and each keeps its references", async () => {
  const svg = await draw.loadPicture(request("halloween", "realistic"));
  const copies = ["«r1»", ":r1:", "r1", 'r1"<'].map((scope) => draw.scopeIds(svg, scope));
  const ids = copies.flatMap(idsIn);
  expect(ids.length).toBeGreaterThan(0);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => !/^[a-z][\w-]*$/i.test(id))).toEqual([]);
  for (const copy of copies) {
    const references = [...copy.matchAll(/url\(#([^)]+)\)/g)].map(([, id]) => id);
    expect(new Set(references)).toEqual(new Set(idsIn(copy)));
  }
});
