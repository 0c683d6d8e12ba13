import * as z from "zod";

import { FORMAT_VERSION, STEP_LIMITS } from "@/constants/boards";
import { UNSET_LIKENESS } from "@/constants/likeness";
import { DEFAULT_STYLE } from "@/constants/pictures";
import {
  boardSchema,
  likenessSchema,
  pictureSchema,
  profileSchema,
  type SavedData,
  savedDataSchema,
} from "@/lib/schema";

import { InvalidBackup } from "./InvalidBackup";

const newerSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

const backupProfile = profileSchema.extend({
  likeness: likenessSchema
    .partial()
    .transform((likeness) => ({ ...UNSET_LIKENESS, ...likeness }))
    .nullable(),
});

const backupPicture = pictureSchema
  .refine(({ kind, builtinKey }) => kind !== "builtin" || !!builtinKey, { path: ["builtinKey"] })
  .refine(({ kind, localPath }) => kind === "builtin" || !!localPath, { path: ["localPath"] })
  .transform((picture) => (picture.kind === "builtin" ? { ...picture, localPath: "" } : picture));

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  exportedAt: boardSchema.shape.createdAt,
  ...savedDataSchema.shape,
  profiles: z.array(backupProfile).min(1),
  boards: z.array(boardSchema.partial({ language: true, style: true })),
  pictures: z.array(backupPicture),
});

export function encodeManifest(data: SavedData, exportedAt: string): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ version: FORMAT_VERSION, exportedAt, ...data }));
}

/** Checks the version, every field and every reference. A board with no language gets `language`. */
export function decodeManifest(
  bytes: Uint8Array,
  language: string,
): { data: SavedData; exportedAt: string } {
  const json = parseJson(bytes);
  if (newerSchema.safeParse(json).success) throw new InvalidBackup("newerVersion");
  const parsed = manifestSchema.safeParse(json);
  if (!parsed.success) {
    const field = z.core.toDotPath(parsed.error.issues[0]?.path ?? []);
    throw new InvalidBackup("badField", field || "version");
  }

  const { version: _version, exportedAt, ...body } = parsed.data;
  const boards = body.boards.map((board) => ({ language, style: DEFAULT_STYLE, ...board }));
  const data = { ...body, boards };
  checkReferences(data);
  return { data, exportedAt };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte-order mark. `fatal` refuses text that it would otherwise garble.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    throw new InvalidBackup("notJson");
  }
}

function checkReferences(data: SavedData): void {
  const idsOf = (collection: Exclude<keyof SavedData, "settings">): Set<string> => {
    const ids = new Set<string>();
    data[collection].forEach(({ id }, index) => {
      if (ids.has(id)) throw new InvalidBackup("repeated", `${collection}[${index}].id`);
      ids.add(id);
    });
    return ids;
  };
  const [profiles, boards, pictures] = [idsOf("profiles"), idsOf("boards"), idsOf("pictures")];
  idsOf("steps");

  const follow = (id: string, targets: Set<string>, field: string): void => {
    if (!targets.has(id)) throw new InvalidBackup("brokenReference", field);
  };
  follow(data.settings.currentProfileId, profiles, "settings.currentProfileId");

  const positions = new Map<string, Set<number>>();
  data.steps.forEach((step, index) => {
    follow(step.boardId, boards, `steps[${index}].boardId`);
    follow(step.pictureId, pictures, `steps[${index}].pictureId`);
    const taken = positions.get(step.boardId) ?? new Set();
    if (taken.has(step.position)) throw new InvalidBackup("repeated", `steps[${index}].position`);
    positions.set(step.boardId, taken.add(step.position));
  });

  data.boards.forEach((board, index) => {
    follow(board.profileId, profiles, `boards[${index}].profileId`);
    const count = positions.get(board.id)?.size ?? 0;
    const { min, max } = STEP_LIMITS[board.type];
    if (count < min || count > max) throw new InvalidBackup("stepCount", board.title);
  });
}
