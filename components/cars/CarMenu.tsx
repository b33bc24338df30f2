import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarDetail } from '@/database/views/carDetail';
import { listOutcomeKinds } from '@/domain/outcomes/outcomeRules';
import { useCarActions, type CarAction } from '@/hooks/cars/useCarActions';
import type { SelectOption } from '@/utils/selectOption';
import { IconButton } from '../common/IconButton';
import { OptionPicker } from '../common/overlays/OptionPicker';

interface CarMenuProps {
  detail: CarDetail;
}

export function CarMenu({ detail }: CarMenuProps): ReactNode {
  const { t } = useTranslation();
  const actions = useCarActions(detail);
  const { car } = detail.profile;
  const archiveAction = car.archived ? 'unarchiveCar' : 'archiveCar';
  const outcomeKinds = listOutcomeKinds(detail);
  const outcomeOptions: SelectOption<CarAction>[] = [];
  if (outcomeKinds.includes('returned'))
    outcomeOptions.push({
      value: 'endTerm',
      icon: 'flag',
      label: t('termEnd.title'),
      description: t('termEnd.choices'),
    });
  if (outcomeKinds.includes('sold'))
    outcomeOptions.push({
      value: 'sellCar',
      icon: 'cash',
      label: t('termEnd.submit.sold'),
      description: t('termEnd.saleDetail'),
    });
  const options: SelectOption<CarAction>[] = [
    { value: 'editCar', icon: 'create', label: t('carDetail.editCar') },
    ...outcomeOptions,
    {
      value: archiveAction,
      icon: 'archive',
      label: t(`carDetail.${archiveAction}`),
      description: car.archived ? undefined : t('carDetail.archiveDetail'),
    },
    { value: 'deleteCar', icon: 'trash', label: t('carDetail.delete'), isDestructive: true },
  ];
  return (
    <OptionPicker title={car.name} options={options} onSelect={(action) => actions[action]()}>
      {(openSheet) => (
        <IconButton icon="ellipsis-horizontal" label={t('carDetail.menu')} onPress={openSheet} />
      )}
    </OptionPicker>
  );
}
