import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_FUELS, type FuelSelection } from '@/domain/fuel/fuelSelection';
import { FUEL_GRADES, type FuelGrade } from '@/domain/fuel/fuelStation';
import { useUpdateSettings } from '@/hooks/settings/useSettings';
import { PillSelector } from '../common/PillSelector';

interface GradeSelectorProps {
  selection: FuelSelection;
  onChange: (grade: FuelGrade) => void;
}

export function GradeSelector({ selection, onChange }: GradeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  function selectGrade(grade: FuelGrade): void {
    onChange(grade);
    if (GRADE_FUELS[grade] === selection.homeFuel) updateSettings({ preferredFuel: grade });
  }

  return (
    <PillSelector
      layout="scroll"
      label={t('fuel.grade')}
      options={FUEL_GRADES.map((value) => ({ value, label: t(`fuel.grades.${value}`) }))}
      value={selection.grade}
      onChange={selectGrade}
    />
  );
}
