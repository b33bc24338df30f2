import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormField } from '@/hooks/forms/useFormField';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getCurrencySymbol } from '@/utils/currencies';
import { fitFigureFontSize } from '@/utils/figureSize';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/forms/AppTextInput';
import { FieldError } from '../common/forms/FieldError';
import { GRADIENT_CARD_INSET, GradientCard } from '../common/GradientCard';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { Icon } from '../common/Icon';
import { OptionPicker } from '../common/overlays/OptionPicker';

const MAX_FONT_SIZE = 50;

interface AmountCardProps extends PropsWithChildren {
  form: EntryForm;
  fillFields: FillFields;
  autoFocus: boolean;
}

export function AmountCard({ form, fillFields, autoFocus, children }: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const { formatInputAmount, formatMoney } = useFormatters();
  const currencyOptions = useCurrencyOptions();
  const currency = useFormField(form, 'currency');
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name: 'amount' });
  const error = useFieldErrorText(fieldState.error);
  const [amountKind, derivedField] = useWatch({
    control: form.control,
    name: ['amountKind', 'derivedField'],
  });
  const isPaid = amountKind === 'paid';
  const placeholder = isPaid
    ? formatInputAmount(0, currency.value)
    : t(`entries.amountKind.${amountKind}`);
  const symbol = isPaid ? getCurrencySymbol(currency.value) : '';
  const isSymbolTrailing = isPaid && formatMoney(0, currency.value).startsWith('0');
  const fontSize = fitFigureFontSize(
    isPaid ? symbol + value : placeholder,
    contentWidth - GRADIENT_CARD_INSET,
    MAX_FONT_SIZE,
  );
  return (
    <View>
      <GradientCard>
        <GradientCardHeader overline={t('entries.amount')}>
          <OptionPicker
            title={t('common.currency')}
            options={currencyOptions}
            value={currency.value}
            onSelect={currency.onChange}
          >
            {(openSheet) => (
              <Pressable
                role="button"
                aria-label={`${t('common.currency')}, ${currency.value}`}
                className="-my-2.5 min-h-11 justify-center active:opacity-60"
                onPress={openSheet}
              >
                <View className="flex-row items-center gap-1 rounded-full bg-gradientLine px-2.5 py-[5px]">
                  <AppText variant="chip" color="onGradient">
                    {currency.value}
                  </AppText>
                  <Icon name="chevron-down" size={13} color="onGradient" />
                </View>
              </Pressable>
            )}
          </OptionPicker>
        </GradientCardHeader>
        <View className={`mt-1 items-center ${isSymbolTrailing ? 'flex-row-reverse' : 'flex-row'}`}>
          <AppText
            aria-hidden
            variant="rowFigure"
            color="onGradient"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: 62 }}
          >
            {symbol}
          </AppText>
          <AppTextInput
            ref={ref}
            aria-label={t('entries.amount')}
            autoFocus={autoFocus}
            value={isPaid ? value : ''}
            selectTextOnFocus={derivedField === 'amount'}
            color="onGradient"
            placeholder={placeholder}
            placeholderTextColor={isPaid ? TINTS.slate : FIXED_COLORS.onGradient}
            cursorColor={FIXED_COLORS.accent}
            inputMode="decimal"
            returnKeyType="next"
            submitBehavior="submit"
            allowFontScaling={false}
            className={`h-[62px] flex-1 font-inter-figure ${isSymbolTrailing ? 'pr-2 text-right' : ''}`}
            style={{ fontSize }}
            onChangeText={(text) => fillFields.changeText('amount', text)}
            onSubmitEditing={() =>
              form.setFocus(form.getValues('type') === 'fill' ? 'quantity' : 'odometer')
            }
          />
        </View>
        {children}
      </GradientCard>
      <FieldError message={error} />
    </View>
  );
}
