/** What a backup may hold once unzipped. The reader and the writer both go by it. */
export const BACKUP_LIMITS = { bytes: 250_000_000, entries: 10_000 } as const;
export type BackupLimits = { bytes: number; entries: number };

/** The contents plus generous room for each entry's headers. A larger file is never opened. */
export const MAX_BACKUP_FILE_BYTES = BACKUP_LIMITS.bytes + BACKUP_LIMITS.entries * 512;
