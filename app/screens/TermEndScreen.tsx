import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TermOutcomeFields } from '@/components/allowance/TermOutcomeFields';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { PillSelector } from '@/components/common/PillSelector';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useAppContext } from '@/context/AppContextProvider';
import { useSaveQuestions } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { TermProfile } from '@/domain/cars/car';
import {
  createTermEndSchema,
  parseTermOutcome,
  TERM_OUTCOME_KINDS,
  type TermEndValues,
} from '@/domain/contracts/termEndForm';
import { useTermProfile } from '@/hooks/allowance/useTermProfile';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormField } from '@/hooks/forms/useFormField';
import { useOdometerConflict } from '@/hooks/odometer/useOdometerConflict';
import { useOdometerQuestions } from '@/hooks/odometer/useOdometerQuestions';
import { useOperation } from '@/hooks/useOperation';
import { useEntryChangesConfirmation } from '@/hooks/schedules/useEntryChangesQuestion';
import { endTerm, planTermOutcome } from '@/operations/cars/endTerm';
import type { StackScreenProps } from '../navigation/routes';

function TermEndEditor(profile: TermProfile): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { showSuccess } = useFeedback();
  const runEndTerm = useOperation(endTerm);
  const { car, term } = profile;
  const hasFinalReading = car.odometerUpdatedAt >= (term.endDate ?? today);
  const { form, submitForm, closeEditor } = useEditorForm<TermEndValues>(
    createTermEndSchema(term),
    {
      kind: 'returned',
      odometer: hasFinalReading ? String(car.odometer) : '',
      endDate: '',
      cap: '',
    },
  );
  const context = useAppContext();
  const createConfirmation = useEntryChangesConfirmation();
  const askQuestions = useSaveQuestions();
  const { createReadingQuestions } = useOdometerQuestions();
  const showConflict = useOdometerConflict(form);
  const kind = useFormField(form, 'kind');

  async function saveOutcome(values: TermEndValues): Promise<void> {
    const outcome = parseTermOutcome(values);
    const finalReading = outcome.kind === 'returned' && {
      carId: car.id,
      date: today,
      odometer: outcome.odometer,
    };
    const answers = await askQuestions({
      odometer: null,
      ...(finalReading && createReadingQuestions(profile, finalReading)),
      entries: createConfirmation(
        planTermOutcome(context, car.id, outcome),
        t(`termEnd.submit.${outcome.kind}`),
      ),
    });
    if (!answers) return;
    await runEndTerm(car.id, outcome, answers.odometer);
    showSuccess(t(`termEnd.done.${outcome.kind}`, { car: car.name }));
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={car.name}
      submitLabel={t(`termEnd.submit.${kind.value}`)}
      onSubmit={() => submitForm((values) => saveOutcome(values).catch(showConflict))}
    >
      <SectionTitle title={t('termEnd.question')} />
      <PillSelector
        label={t('termEnd.question')}
        options={TERM_OUTCOME_KINDS.map((value) => ({
          value,
          label: t(`termEnd.outcomes.${value}`),
        }))}
        {...kind}
      />
      <TermOutcomeFields form={form} profile={profile} />
    </EditorScreen>
  );
}

export function TermEndScreen({ route }: StackScreenProps<'TermEnd'>): ReactNode {
  const { t } = useTranslation();
  const query = useTermProfile(route.params.carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('termEnd.title')} query={query} skeleton="form" />;
  return <TermEndEditor {...query.data} />;
}
