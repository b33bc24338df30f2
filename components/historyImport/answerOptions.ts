import type { TFunction } from 'i18next';
import { ENTRY_TYPE_ICONS, type TintedIcon } from '@/constants/icons';
import { isEntryType, type RowType } from '@/domain/historyImport/importOptions';
import { ANSWER_OPTIONS, type QuestionKind } from '@/domain/historyImport/questions';
import type { SelectOption } from '@/utils/selectOption';
import { listDistanceUnitOptions, listFuelTypeOptions } from '../cars/carOptions';

export const ROW_TYPE_ICONS: Record<RowType, TintedIcon> = {
  ...ENTRY_TYPE_ICONS,
  reading: { icon: 'speedometer', tint: 'slate' },
  purchase: { icon: 'pricetag', tint: 'slate' },
  excluded: { icon: 'remove-circle-outline', tint: 'slate' },
};

/** Lists the answers to a kind of question, apart from currencies. */
export function listAnswerOptions(kind: QuestionKind, t: TFunction): SelectOption<string>[] {
  switch (kind) {
    case 'column':
      return ANSWER_OPTIONS.column.map((value) => {
        if (isEntryType(value))
          return {
            value,
            label: t('historyImport.costColumn', { type: t(`entryTypes.${value}`) }),
          };
        return { value, label: t(`historyImport.fields.${value}`) };
      });
    case 'type':
      return ANSWER_OPTIONS.type.map((value) => ({
        ...ROW_TYPE_ICONS[value],
        value,
        label: isEntryType(value) ? t(`entryTypes.${value}`) : t(`historyImport.answers.${value}`),
      }));
    case 'fuel':
      return [
        ...listFuelTypeOptions(t).flatMap(({ value, label }) =>
          value === 'hybrid' ? [] : { value, label },
        ),
        { value: 'carFuel', label: t('historyImport.answers.carFuel') },
        { value: 'notFuel', label: t('historyImport.answers.notFuel') },
      ];
    case 'sheet':
    case 'car':
    case 'fillLevel':
    case 'costSign':
    case 'fuelUnit':
      return ANSWER_OPTIONS[kind].map((value) => ({
        value,
        label: t(`historyImport.answers.${value}`),
      }));
    case 'dateOrder':
      return ANSWER_OPTIONS.dateOrder.map((value) => ({
        value,
        label: t(`historyImport.dateOrders.${value}`),
        description: t(`historyImport.dateOrderExamples.${value}`),
      }));
    case 'decimalSeparator':
      return [
        { value: '.', label: t('historyImport.decimalPoint') },
        { value: ',', label: t('historyImport.decimalComma') },
      ];
    case 'distanceUnit':
      return listDistanceUnitOptions(t);
    case 'unknownCurrency':
      return [{ value: 'excluded', label: t('historyImport.answers.excluded') }];
    case 'currency':
    case 'missingDate':
      return [];
  }
}
