import { i18n } from "@/i18n";
import type { InvalidBackup } from "@/lib/backup/InvalidBackup";
import { BACKUP_LIMITS } from "@/lib/backup/limits";
import { filesOf } from "@/lib/boards/lookup";
import type { SavedData } from "@/lib/schema";
import { clip, tidy } from "@/lib/text";
import type { Outcome } from "@/store/backupTask";

const LONGEST_SUBJECT = 80;

/** Such as "1 profile, 2 boards, 3 photos". */
export function countsOf({ profiles, boards, pictures }: SavedData): string {
  const photos = filesOf(pictures.filter(({ kind }) => kind === "photo"));
  return [
    i18n.t("settings.counts.profiles", { count: profiles.length }),
    i18n.t("settings.counts.boards", { count: boards.length }),
    i18n.t("settings.counts.photos", { count: photos.size }),
  ].join(", ");
}

export function describeOutcome(outcome: Outcome): { text: string; tone: "error" | "info" } {
  if (outcome.kind === "refused") return { text: refusal(outcome.reason), tone: "error" };
  if (outcome.kind === "packed" && outcome.lostPictures > 0) {
    return {
      text: i18n.t("settings.lostPictures", { count: outcome.lostPictures }),
      tone: "error",
    };
  }
  const tone = outcome.kind.endsWith("Failed") ? "error" : "info";
  return { text: i18n.t(`settings.outcomes.${outcome.kind}`), tone };
}

function refusal({ problem, subject }: InvalidBackup): string {
  if (problem === "newerVersion") return i18n.t("settings.newer");
  const cause = i18n.t(`settings.causes.${problem}`, {
    subject: clip(tidy(subject), LONGEST_SUBJECT),
    megabytes: BACKUP_LIMITS.bytes / 1_000_000,
    entries: BACKUP_LIMITS.entries.toLocaleString("en"),
  });
  return i18n.t("settings.invalid", { cause });
}
