import Big from 'big.js';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import {
  useSavePlannedItem,
  type PlannedItem,
} from '../../../api/plannedItems';
import {
  ActionButton,
  Banner,
  MonthSheet,
  SegmentedControl,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { useOfflineReason } from '../../../components/query';
import { getErrorMessage } from '../../../i18n';
import { parseAmountInput, toIsoMonth, useFormat } from '../../../utils';

interface Props {
  item: PlannedItem | undefined;
  currency: string;
  currentMonth: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

const DIRECTIONS = ['outflow', 'inflow'] as const;
const MAX_MONTHS_AHEAD = 60;

interface FormValues {
  direction: (typeof DIRECTIONS)[number];
  label: string;
  amount: string;
  month: string;
}

function getDefaultValues(
  item: PlannedItem | undefined,
  currentMonth: string,
): FormValues {
  if (!item) {
    return {
      direction: 'outflow',
      label: '',
      amount: '',
      month: toIsoMonth(currentMonth, 1),
    };
  }
  const amount = new Big(item.amount);
  return {
    direction: amount.lt(0) ? 'outflow' : 'inflow',
    label: item.label,
    amount: amount.abs().toFixed(),
    month: item.month,
  };
}

export function PlannedItemForm({
  item,
  currency,
  currentMonth,
  onDirtyChange,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, getCurrencySymbol } = useFormat();
  const offlineReason = useOfflineReason();
  const save = useSavePlannedItem(item?.id);
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: getDefaultValues(item, currentMonth),
  });
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: month } = useController({ control, name: 'month' });

  useEffect(
    () => onDirtyChange(formState.isDirty),
    [formState.isDirty, onDirtyChange],
  );

  function finishSaving() {
    showToast({ message: translate => translate('runway.plannedItem.saved') });
    onSaved();
  }

  function saveItem(values: FormValues) {
    const sign = values.direction === 'outflow' ? '-' : '';
    save.mutate(
      {
        label: values.label.trim(),
        month: values.month,
        amount: `${sign}${parseAmountInput(values.amount, currency)}`,
      },
      { onSuccess: finishSaving },
    );
  }

  return (
    <>
      <SegmentedControl
        label={t('runway.plannedItem.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`runway.plannedItem.directions.${value}`),
        }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <TextField
        control={control}
        name="label"
        label={t('runway.plannedItem.label')}
        placeholder={t(`runway.plannedItem.placeholders.${direction.value}`)}
        rules={{
          validate: text =>
            text.trim() !== '' || t('runway.plannedItem.labelRequired'),
        }}
        maxLength={limits.PlannedItemInput.label.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <TextField
        control={control}
        name="amount"
        label={t('runway.plannedItem.amount')}
        prefix={getCurrencySymbol(currency)}
        inputMode="decimal"
        rules={{
          validate: text =>
            Number(parseAmountInput(text, currency)) > 0 ||
            t('runway.plannedItem.amountInvalid'),
        }}
      />
      <SelectField
        label={t('runway.plannedItem.month')}
        value={formatDate(month.value, 'yearMonth')}
        onPress={() => setIsMonthSheetOpen(true)}
      />
      {save.isError && (
        <Banner tone="negative" message={getErrorMessage(save.error, t)} />
      )}
      <ActionButton
        label={t('common.actions.save')}
        isPending={save.isPending}
        disabledReason={offlineReason}
        onPress={handleSubmit(saveItem)}
      />
      <MonthSheet
        isOpen={isMonthSheetOpen}
        onClose={() => setIsMonthSheetOpen(false)}
        title={t('runway.plannedItem.month')}
        selectedMonth={month.value}
        minMonth={currentMonth}
        maxMonth={toIsoMonth(currentMonth, MAX_MONTHS_AHEAD)}
        onSelect={month.onChange}
      />
    </>
  );
}
