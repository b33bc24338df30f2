import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FUEL_GRADES, type FuelGrade } from '@/domain/fuel/fuelStation';
import { useUpdateSettings } from '@/hooks/settings/useSettings';
import { PillSelector } from '../common/PillSelector';

interface GradeSelectorProps {
  grade: FuelGrade;
}

export function GradeSelector({ grade }: GradeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <PillSelector
      layout="scroll"
      label={t('fuel.grade')}
      options={FUEL_GRADES.map((value) => ({ value, label: t(`fuel.grades.${value}`) }))}
      value={grade}
      onChange={(preferredFuel) => updateSettings({ preferredFuel })}
    />
  );
}
