export type BackupProblem =
  | "notZip"
  | "tooLarge"
  | "tooManyEntries"
  | "unsafeName"
  | "damaged"
  | "noManifest"
  | "severalManifests"
  | "notJson"
  | "newerVersion"
  | "badField"
  | "repeated"
  | "brokenReference"
  | "stepCount"
  | "pictureMissing"
  | "notPicture";

/** Why a file cannot be restored. `subject` names the entry, field or board at fault. */
export class InvalidBackup extends Error {
  constructor(
    readonly problem: BackupProblem,
    readonly subject = "",
  ) {
    super(`Invalid backup: ${problem} ${subject}`.trim());
  }
}
