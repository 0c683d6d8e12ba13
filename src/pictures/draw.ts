import type { Likeness } from "@/constants/likeness";
import { type PictureStyle, WORDS_ONLY_KEY } from "@/constants/pictures";

// This file is part of start-up, so it reaches all artwork through import().

export type PictureRequest = { key: string; style: PictureStyle; likeness: Likeness | null };

type Directory = typeof import("./generated/directory");

let directory: Directory | undefined;
let drawn: typeof import("./drawn") | undefined;
const shards = new Map<string, Record<string, string>>();

/** The whole `<svg>`; null where there is no picture; undefined until its artwork has loaded. */
export function peekPicture({ key, style, likeness }: PictureRequest): string | null | undefined {
  if (key === WORDS_ONLY_KEY) return null;
  if (!directory) return undefined;
  if (directory.OWN_KEYS.has(key)) return drawn?.drawOwnPicture(key, style, likeness);
  const shard = directory.SHARD_OF.get(key);
  return shard === undefined ? null : shards.get(`${style}/${shard}`)?.[key];
}

/** Rejects when artwork cannot be fetched. Only successes are kept, so a later call tries again. */
export async function loadPicture(request: PictureRequest): Promise<string | null> {
  const ready = peekPicture(request);
  if (ready !== undefined) return ready;

  const { key, style } = request;
  directory ??= await import("./generated/directory");
  if (directory.OWN_KEYS.has(key)) drawn ??= await import("./drawn");
  const shard = directory.SHARD_OF.get(key);
  const load = shard === undefined ? undefined : directory.LOADERS[style][shard];
  if (load) shards.set(`${style}/${shard}`, (await load()).ARTWORK);
  return peekPicture(request) ?? null;
}

/** Makes a picture's ids its own, since ids are shared by everything on a web page. */
export function scopeIds(svg: string, scope: string): string {
  const prefix = scope.replace(/[^a-z\d]/gi, (character) => `_${character.charCodeAt(0)}_`);
  return svg.replace(/\sid="|url\(#|href="#/g, (opening) => `${opening}s${prefix}-`);
}
