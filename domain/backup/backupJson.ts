import { utf8toString } from '@exodus/bytes/utf8.js';
import type { CalendarDate } from '../calendarDate';
import { FUEL_GRADES } from '../fuel/fuelStation';
import type { Settings } from '../settings/settings';
import { DISTANCE_UNITS, ELECTRIC_ECONOMY_UNITS, FUEL_ECONOMY_UNITS, VOLUME_UNITS } from '../units';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BACKUP_JSON_NAME,
  type Backup,
  type BackupHeader,
} from './backup';
import { BackupError } from './backupError';
import { convertEntryFingerprints } from './convertEntryFingerprints';
import {
  allowList,
  allowNull,
  allowPattern,
  allowValues,
  isAttachmentPath,
  isBoolean,
  isCurrency,
  isId,
  isInstant,
  isObject,
  isPositiveInteger,
  isText,
  type FieldValidators,
} from './fieldValidators';
import { validateFields, validateRecords } from './validateRecords';
import { upgradeVersion1Backup } from './version1/upgradeBackup';

const HEADER_FIELDS: FieldValidators<BackupHeader> = {
  format: allowValues([BACKUP_FORMAT]),
  formatVersion: isPositiveInteger,
  appVersion: isText,
  createdAt: isInstant,
  includesReceipts: isBoolean,
  missingPaths: allowList(isAttachmentPath),
};

const SETTINGS_FIELDS: FieldValidators<Settings> = {
  countryCode: allowNull(isText),
  // The value becomes part of the fuel price URL.
  provinceId: allowNull(allowPattern(/^\d{2}$/)),
  currency: isCurrency,
  unit: allowValues(DISTANCE_UNITS),
  defaultCarId: allowNull(isId),
  useLocation: isBoolean,
  preferredFuel: allowNull(allowValues(FUEL_GRADES)),
  fuelTown: allowNull(isText),
  isProvinceInvitationDismissed: isBoolean,
  volumeUnit: allowNull(allowValues(VOLUME_UNITS)),
  fuelEconomyUnit: allowNull(allowValues(FUEL_ECONOMY_UNITS)),
  electricEconomyUnit: allowNull(allowValues(ELECTRIC_ECONOMY_UNITS)),
  areRemindersEnabled: isBoolean,
  lastExportAt: allowNull(isInstant),
};

function validateBackup(value: unknown): Backup {
  if (!isObject(value) || value.format !== BACKUP_FORMAT) throw new BackupError('foreignZip');
  // The version is checked first, because a newer format may have changed any other field.
  if (isPositiveInteger(value.formatVersion) && value.formatVersion > BACKUP_FORMAT_VERSION)
    throw new BackupError('newerFormat');

  const header = validateFields<BackupHeader>(value, HEADER_FIELDS, '');
  const settings = validateFields<Settings>(value.settings, SETTINGS_FIELDS, 'settings');
  const records = validateRecords(value.records);
  const { defaultCarId } = settings;
  if (defaultCarId !== null && !records.cars.some(({ id }) => id === defaultCarId))
    throw new BackupError('invalidRecord', 'settings.defaultCarId');
  return { ...header, settings, records };
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(utf8toString(bytes).trim());
  } catch (cause) {
    throw new BackupError('invalidJson', BACKUP_JSON_NAME, { cause });
  }
}

/** Throws `BackupError` unless `bytes` is a valid backup of a supported version. */
export function parseBackupJson(bytes: Uint8Array, today: CalendarDate): Backup {
  const value = decodeJson(bytes);
  if (isObject(value)) convertEntryFingerprints(value.records);
  const isVersion1 = isObject(value) && value.format === BACKUP_FORMAT && value.formatVersion === 1;
  return validateBackup(isVersion1 ? upgradeVersion1Backup(value, today) : value);
}

/** Throws `BackupError` when `parseBackupJson` would refuse the result. */
export function serializeBackup(backup: Backup): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(validateBackup(backup)));
}
