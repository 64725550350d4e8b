import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import type { ImportFields, SummaryStep } from '../../api/statements';
import { getCurrencyDigits, parseAmountInput, useFormat } from '../../utils';

export interface AccountValues {
  name: string;
  currency: string;
  balance: string;
}

export function parseBalance({ balance, currency }: AccountValues) {
  return parseAmountInput(balance, currency, { allowNegative: true });
}

/** The account details of a summary. What the owner typed survives a refreshed summary. */
export function useAccountForm(summary: SummaryStep, isNewAccount: boolean) {
  const { formatNumber } = useFormat();
  const [newAccountId] = useState(() => createUuid());
  const { balance, currency } = summary;
  const initialBalance =
    balance === null
      ? ''
      : formatNumber(balance, { fractionDigits: getCurrencyDigits(currency) });
  const form = useForm<AccountValues>({
    values: { name: '', currency, balance: initialBalance },
    resetOptions: { keepDirtyValues: true },
  });
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const { dirtyFields } = form.formState;

  function getImportFields(values: AccountValues): ImportFields {
    return {
      balance: dirtyFields.balance ? parseBalance(values) : undefined,
      ...(isNewAccount && {
        new_account_id: newAccountId,
        account_name: values.name.trim(),
        currency: values.currency,
      }),
    };
  }

  return {
    form,
    hasChanges: Object.keys(dirtyFields).length > 0,
    getImportFields,
  };
}
