import type { ParseKeys } from 'i18next';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** The `type` of an error whose message is display text. Schema messages are translation keys. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export function useFieldErrorText(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  if (!error?.message || error.type === TRANSLATED_ERROR_TYPE) return error?.message;
  return t(error.message as ParseKeys);
}
