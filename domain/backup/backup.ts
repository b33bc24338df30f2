import type { Dismissal } from '../home/attentionItem';
import type { CarImport, OriginalEntry, RememberedAnswers } from '../historyImport/carImport';
import type { Car, Finance, Term } from '../cars/car';
import type { CostSeries } from '../schedules/costSeries';
import type { CarDocument, DocumentFile } from '../documents/document';
import type { Entry } from '../entries/entry';
import type { Milestone } from '../story/milestone';
import type { OdometerReading } from '../odometer/odometer';
import type { CarOutcome } from '../outcomes/outcome';
import type { ServiceJob } from '../schedules/serviceJob';
import type { Settings } from '../settings/settings';

export const BACKUP_FORMAT = 'leeway-backup';
export const BACKUP_FORMAT_VERSION = 2;
export const BACKUP_JSON_NAME = 'leeway-backup.json';
export const BACKUP_MIME_TYPE = 'application/zip';

/** Decimal, as iOS and Android report file sizes. */
export const BYTES_PER_MEGABYTE = 1_000_000;
/** Applies to the archive and to the sum of its unpacked entries. */
export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_RECORD_COUNT = 200_000;

/** Each list is in insertion order. */
export interface BackupRecords {
  cars: Car[];
  terms: Term[];
  finances: Finance[];
  carOutcomes: CarOutcome[];
  costSeries: CostSeries[];
  serviceJobs: ServiceJob[];
  entries: Entry[];
  odometerReadings: OdometerReading[];
  milestones: Milestone[];
  documents: CarDocument[];
  documentFiles: DocumentFile[];
  dismissals: Dismissal[];
  carImports: CarImport[];
  originalEntries: OriginalEntry[];
  importAnswers: RememberedAnswers[];
}

export type RecordListName = keyof BackupRecords;

export interface BackupHeader {
  format: typeof BACKUP_FORMAT;
  formatVersion: number;
  appVersion: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** False when the export removed every entry's `receiptPath`. */
  includesReceipts: boolean;
  /** Paths that a record references and whose file no longer existed at export. */
  missingPaths: string[];
}

/** The content of the archive's JSON file. */
export interface Backup extends BackupHeader {
  settings: Settings;
  records: BackupRecords;
}
