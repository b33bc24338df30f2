import { CAP_PERIODS, FUEL_TYPES, OWNERSHIP_TYPES } from '../cars/car';
import { BODY_STYLES, PAINTS } from '../cars/carPicture';
import {
  SERIES_FREQUENCIES,
  type EarlierRule,
  type SeriesPause,
  type SeriesRule,
} from '../schedules/costSeries';
import { ATTACHMENT_MIME_TYPES, DOCUMENT_KINDS } from '../documents/document';
import { CHARGING_LOCATIONS, ENTRY_TYPES, FILL_FUELS } from '../entries/entry';
import { getQuantityUnit } from '../entries/fillFuel';
import type { OdometerReading } from '../odometer/odometer';
import {
  OUTCOME_KINDS,
  type EntryOdometer,
  type ExtendedTermFields,
  type PreviousState,
} from '../outcomes/outcome';
import { isJobKey } from '../schedules/serviceJob';
import { MILESTONE_KINDS } from '../story/milestone';
import { DISTANCE_UNITS, QUANTITY_UNITS } from '../units';
import type { BackupRecords, RecordListName } from './backup';
import {
  allowFields,
  allowIntegers,
  allowList,
  allowNull,
  allowValues,
  isAttachmentPath,
  isBoolean,
  isCurrency,
  isDate,
  isId,
  isMonthKey,
  isNumber,
  isObject,
  isOdometer,
  isPositiveInteger,
  isQuantity,
  isRate,
  isText,
  isWholeNumber,
  type FieldValidators,
} from './fieldValidators';

interface RecordRules<Row> {
  fields: FieldValidators<Row>;
  /** Each inner list names the fields of one unique key. */
  uniqueKeys: (keyof Row & string)[][];
  /** Rules that span several fields, by the field that an error names. */
  constraints?: { [Field in keyof Row]?: (row: Row) => boolean };
}

// This bound keeps date arithmetic within the range of `Date`.
const MAX_INTERVAL_MONTHS = 9_999;

const SERIES_RULE_FIELDS: FieldValidators<SeriesRule> = {
  type: allowValues(ENTRY_TYPES.filter((type) => type !== 'fill')),
  amountCents: isPositiveInteger,
  currency: isCurrency,
  note: allowNull(isText),
  frequency: allowValues(SERIES_FREQUENCIES),
  dayOfMonth: allowIntegers(1, 31),
  monthOfYear: allowNull(allowIntegers(1, 12)),
};

const READING_FIELDS: FieldValidators<OdometerReading> = {
  id: isId,
  carId: isId,
  date: isDate,
  odometer: isOdometer,
  isInitial: isBoolean,
  isIgnored: isBoolean,
};

const EXTENDED_TERM_FIELDS: FieldValidators<ExtendedTermFields> = {
  endDate: allowNull(isDate),
  capDistance: allowNull(isPositiveInteger),
  capPeriod: allowValues(CAP_PERIODS),
  overrunAcceptedUntil: allowNull(isDate),
  acceptedOverrunDistance: allowNull(isNumber),
};

const isTextList = allowList(isText);

/** The database's constraints, not the editors' stricter ones: any stored record must be restorable. */
export const RECORD_RULES: { [Name in RecordListName]: RecordRules<BackupRecords[Name][number]> } =
  {
    cars: {
      fields: {
        id: isId,
        name: isText,
        make: allowNull(isText),
        model: allowNull(isText),
        year: allowNull(isWholeNumber),
        vin: allowNull(isText),
        plate: allowNull(isText),
        bodyStyle: allowNull(allowValues(BODY_STYLES)),
        paint: allowNull(allowValues(PAINTS)),
        photoPath: allowNull(isAttachmentPath),
        fuelType: allowValues(FUEL_TYPES),
        unit: allowValues(DISTANCE_UNITS),
        ownership: allowValues(OWNERSHIP_TYPES),
        paidOffAt: allowNull(isDate),
        wasFinanced: isBoolean,
        odometer: isOdometer,
        odometerUpdatedAt: isDate,
        archived: isBoolean,
        createdAt: isDate,
        purchasePriceCents: allowNull(isWholeNumber),
        purchaseCurrency: allowNull(isCurrency),
        purchaseDate: allowNull(isDate),
        purchaseOdometer: allowNull(isOdometer),
        depositCents: allowNull(isWholeNumber),
        finalPaymentCents: allowNull(isWholeNumber),
        estimatedValueCents: allowNull(isWholeNumber),
        estimatedValueDate: allowNull(isDate),
      },
      uniqueKeys: [['id']],
    },
    terms: {
      fields: {
        ...EXTENDED_TERM_FIELDS,
        carId: isId,
        startDate: isDate,
        startOdometer: isOdometer,
        currency: isCurrency,
        monthlyFeeCents: allowNull(isWholeNumber),
        excessRate: allowNull(isRate),
        refundRate: allowNull(isRate),
        toleranceDistance: allowNull(isWholeNumber),
      },
      uniqueKeys: [['carId']],
      constraints: { endDate: ({ startDate, endDate }) => endDate === null || endDate > startDate },
    },
    finances: {
      fields: {
        carId: isId,
        endDate: allowNull(isDate),
        monthlyPayment: allowNull(isWholeNumber),
        currency: isCurrency,
      },
      uniqueKeys: [['carId']],
    },
    carOutcomes: {
      fields: {
        id: isId,
        carId: isId,
        kind: allowValues(OUTCOME_KINDS),
        date: isDate,
        priceCents: allowNull(isWholeNumber),
        currency: isCurrency,
        finalReadingId: allowNull(isId),
        settlementEntryId: allowNull(isId),
        photoDocumentId: allowNull(isId),
        previousState: allowFields<PreviousState>({
          ownership: allowValues(OWNERSHIP_TYPES),
          archiveDate: allowNull(isDate),
          term: allowNull(allowFields(EXTENDED_TERM_FIELDS)),
          readings: allowList(allowFields(READING_FIELDS)),
          entryOdometer: allowNull(
            allowFields<EntryOdometer>({ entryId: isId, date: isDate, odometer: isOdometer }),
          ),
        }),
      },
      uniqueKeys: [['id']],
    },
    costSeries: {
      fields: {
        ...SERIES_RULE_FIELDS,
        id: isId,
        carId: isId,
        startDate: isDate,
        endDate: allowNull(isDate),
        isContractPayment: isBoolean,
        stoppedAt: allowNull(isDate),
        isSuspended: isBoolean,
        earlierRules: allowList(
          allowFields<EarlierRule>({ ...SERIES_RULE_FIELDS, beforeMonth: isMonthKey }),
        ),
        pauses: allowList(allowFields<SeriesPause>({ afterDate: isDate, beforeDate: isDate })),
        skippedMonths: allowList(isMonthKey),
      },
      uniqueKeys: [['id']],
    },
    serviceJobs: {
      fields: {
        id: isId,
        carId: isId,
        jobKey: isJobKey,
        intervalMonths: allowNull(allowIntegers(0, MAX_INTERVAL_MONTHS)),
        intervalDistance: allowNull(isWholeNumber),
        baselineDate: allowNull(isDate),
        baselineOdometer: allowNull(isOdometer),
      },
      uniqueKeys: [['id'], ['carId', 'jobKey']],
      constraints: {
        intervalMonths: ({ intervalMonths, intervalDistance }) =>
          intervalMonths !== null || intervalDistance !== null,
      },
    },
    entries: {
      fields: {
        id: isId,
        carId: isId,
        type: allowValues(ENTRY_TYPES),
        date: isDate,
        amountCents: allowNull(isWholeNumber),
        currency: isCurrency,
        odometer: allowNull(isOdometer),
        quantity: allowNull(isQuantity),
        quantityUnit: allowNull(allowValues(QUANTITY_UNITS)),
        fuel: allowNull(allowValues(FILL_FUELS)),
        chargingLocation: allowNull(allowValues(CHARGING_LOCATIONS)),
        unitPrice: allowNull(isRate),
        fullTank: isBoolean,
        missedPreviousFill: isBoolean,
        note: allowNull(isText),
        receiptPath: allowNull(isAttachmentPath),
        seriesId: allowNull(isId),
        jobKeys: allowList(isJobKey),
      },
      uniqueKeys: [['id']],
      constraints: {
        quantityUnit: ({ type, quantityUnit }) => (type === 'fill') === (quantityUnit !== null),
        fuel: ({ fuel, quantityUnit }) => (fuel && getQuantityUnit(fuel)) === quantityUnit,
      },
    },
    odometerReadings: {
      fields: READING_FIELDS,
      uniqueKeys: [['id'], ['carId', 'isInitial', 'date']],
    },
    milestones: {
      fields: {
        id: isId,
        carId: isId,
        date: isDate,
        kind: allowValues(MILESTONE_KINDS),
        distance: allowNull(isOdometer),
      },
      uniqueKeys: [['id']],
    },
    documents: {
      fields: {
        id: isId,
        carId: allowNull(isId),
        kind: allowValues(DOCUMENT_KINDS),
        expiresAt: allowNull(isDate),
        note: allowNull(isText),
        addedAt: isDate,
        title: allowNull(isText),
        provider: allowNull(isText),
        policyNumber: allowNull(isText),
        assistancePhone: allowNull(isText),
        replacedById: allowNull(isId),
        isRetired: isBoolean,
      },
      uniqueKeys: [['id']],
      constraints: { replacedById: ({ id, replacedById }) => replacedById !== id },
    },
    documentFiles: {
      fields: {
        documentId: isId,
        sortIndex: isWholeNumber,
        filePath: isAttachmentPath,
        mime: allowValues(ATTACHMENT_MIME_TYPES),
        name: allowNull(isText),
      },
      uniqueKeys: [['documentId', 'sortIndex']],
    },
    dismissals: {
      fields: { itemKey: isId, carId: allowNull(isId), until: isDate },
      uniqueKeys: [['itemKey']],
    },
    carImports: {
      fields: {
        importId: isId,
        carId: isId,
        fileName: isText,
        date: isDate,
        entryIdPrefix: isText,
        entryCount: isWholeNumber,
        readingCount: isWholeNumber,
        purchasePriceCents: allowNull(isWholeNumber),
        createdCarFields: allowNull(isTextList),
        readingIds: isTextList,
      },
      uniqueKeys: [['importId', 'carId']],
    },
    originalEntries: {
      fields: {
        entryId: isId,
        date: isDate,
        type: allowValues(ENTRY_TYPES),
        amountCents: allowNull(isWholeNumber),
        currency: isCurrency,
      },
      uniqueKeys: [['entryId']],
    },
    importAnswers: {
      fields: {
        headerKey: isId,
        answers: (value): value is Record<string, string> =>
          isObject(value) && isTextList(Object.values(value)),
      },
      uniqueKeys: [['headerKey']],
    },
  };
