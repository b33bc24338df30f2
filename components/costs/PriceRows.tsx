import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarDetail } from '@/database/views/carDetail';
import { getPurchaseCurrency } from '@/domain/costs/carValue';
import { findBuyOut, findDisposal } from '@/domain/outcomes/outcome';
import { useFormatters } from '@/hooks/useFormatters';
import { capitalizeFirstLetter, joinDetails } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';

interface PriceRowsProps {
  detail: CarDetail;
}

function PurchaseRow({ detail: { profile, cost } }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatDistance, formatRoundedMoney } = useFormatters();
  const { id, unit, purchasePriceCents, purchaseCurrency, purchaseDate, purchaseOdometer } =
    profile.car;
  const price =
    purchasePriceCents !== null && purchaseCurrency
      ? formatRoundedMoney(purchasePriceCents, purchaseCurrency)
      : null;
  const isPriceCounted = cost.isValueCounted && !cost.schedule?.isPurchaseComplete;
  const subtitle = joinDetails(
    purchaseDate && capitalizeFirstLetter(formatCalendarDate(purchaseDate, 'monthYear')),
    purchaseOdometer !== null && formatDistance(purchaseOdometer, unit),
    price &&
      !isPriceCounted &&
      t(cost.schedule?.monthlyCents ? 'costs.paidByContract' : 'costs.notCounted'),
  );
  return (
    <ListRow
      icon="pricetag"
      tint="green"
      title={price ? t('costs.boughtFor', { price }) : t('costs.addPrice')}
      subtitle={subtitle || t('costs.addPriceDetail')}
      onPress={() => navigation.navigate('CarEditor', { carId: id, initialField: 'purchase' })}
    />
  );
}

function ContractRow({ detail: { profile, outcomes, cost } }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRoundedMoney } = useFormatters();
  const { id, depositCents } = profile.car;
  // A returned car owes no final payment, and `BuyOutRow` shows that of a bought one.
  const isTermClosed = outcomes.some(({ kind }) => kind === 'returned' || kind === 'bought');
  const finalPaymentCents = isTermClosed ? null : profile.car.finalPaymentCents;
  if (!cost.schedule) return null;
  const { monthlyCents, currency } = cost.schedule;
  const subtitle = joinDetails(
    depositCents
      ? t('costs.depositOf', { amount: formatRoundedMoney(depositCents, currency) })
      : t('costs.noDeposit'),
    finalPaymentCents
      ? t('costs.finalPaymentOf', { amount: formatRoundedMoney(finalPaymentCents, currency) })
      : null,
  );
  return (
    <ListRow
      icon="reader"
      tint="violet"
      title={
        monthlyCents
          ? t('costs.paymentsOf', { amount: formatMoney(monthlyCents, currency) })
          : t('costs.addPayment')
      }
      subtitle={subtitle}
      onPress={() => navigation.navigate('CarEditor', { carId: id })}
    />
  );
}

function BuyOutRow({ detail: { profile, outcomes } }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatRoundedMoney } = useFormatters();
  const purchase = findBuyOut(outcomes);
  if (!purchase) return null;
  const { carId, date, currency } = purchase;
  const priceCents = purchase.priceCents ?? profile.car.finalPaymentCents;
  return (
    <ListRow
      icon="key"
      tint="gold"
      title={
        priceCents
          ? t('costs.boughtOutFor', { price: formatRoundedMoney(priceCents, currency) })
          : t('costs.addBuyOut')
      }
      subtitle={formatCalendarDate(date, 'dayMonthYear')}
      onPress={() => navigation.navigate('CarAmountEditor', { carId, field: 'buyOut' })}
    />
  );
}

function PayOffRow({ detail: { profile, cost } }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRoundedMoney } = useFormatters();
  if (!cost.schedule || !cost.estimatedPayOff) return null;
  const { currency } = cost.schedule;
  const { date, amountCents } = cost.estimatedPayOff;
  return (
    <ListRow
      icon="ribbon"
      tint="green"
      title={t('costs.logPayOff')}
      subtitle={t('costs.logPayOffDetail', { amount: formatRoundedMoney(amountCents, currency) })}
      onPress={() =>
        navigation.navigate('EntryEditor', {
          carId: profile.car.id,
          type: 'payment',
          date,
          currency,
        })
      }
    />
  );
}

function ValueRow({ detail: { profile, outcomes, cost } }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatRoundedMoney } = useFormatters();
  const { id: carId, ownership, estimatedValueDate } = profile.car;
  const disposal = findDisposal(outcomes);
  const price = cost.value && formatRoundedMoney(cost.value.amountCents, cost.value.currency);
  const exclusion = price && !cost.isValueCounted && t('costs.notCounted');

  if (disposal?.kind === 'sold') {
    return (
      <ListRow
        icon="cash"
        tint="green"
        title={price ? t('costs.soldFor', { price }) : t('costs.addSalePrice')}
        subtitle={joinDetails(formatCalendarDate(disposal.date, 'dayMonthYear'), exclusion)}
        onPress={() => navigation.navigate('OutcomeEditor', { carId, outcomeId: disposal.id })}
      />
    );
  }
  if (ownership !== 'owned' || !getPurchaseCurrency(profile)) return null;
  const estimate =
    estimatedValueDate &&
    t('costs.estimateFrom', { month: formatCalendarDate(estimatedValueDate, 'monthYear') });
  return (
    <ListRow
      icon="trending-down"
      title={price ? t('costs.worthAbout', { price }) : t('costs.addValue')}
      subtitle={price ? joinDetails(estimate, exclusion) : t('costs.addValueDetail')}
      onPress={() => navigation.navigate('CarAmountEditor', { carId, field: 'estimatedValue' })}
    />
  );
}

/** The amounts behind the figures, each of which opens its editor. */
export function PriceRows({ detail }: PriceRowsProps): ReactNode {
  const { t } = useTranslation();
  const { car, term, finance } = detail.profile;
  if (car.ownership === 'borrowed') return null;
  const wasRented = term !== null && finance === null;
  return (
    <>
      <SectionTitle
        title={t(
          wasRented && car.ownership !== 'owned' ? 'costs.contractSection' : 'costs.priceSection',
        )}
      />
      <RowGroup>
        {wasRented ? null : <PurchaseRow detail={detail} />}
        <ContractRow detail={detail} />
        <BuyOutRow detail={detail} />
        <PayOffRow detail={detail} />
        <ValueRow detail={detail} />
      </RowGroup>
    </>
  );
}
