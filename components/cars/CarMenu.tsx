import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarDetail } from '@/database/views/carDetail';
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
  const options: SelectOption<CarAction>[] = [
    { value: 'editCar', icon: 'create', label: t('carDetail.editCar') },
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
