import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils';
import { CurrencySheet } from '../forms/CurrencySheet';
import { SelectField } from '../forms/SelectField';
import type { BusinessFieldProps } from './businessForm';

export function BaseCurrencyField({ control }: BusinessFieldProps) {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormat();
  const { field } = useController({ control, name: 'base_currency' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('common.business.currency');
  return (
    <>
      <SelectField
        label={label}
        value={`${getCurrencyName(field.value)} · ${field.value}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        selectedCurrency={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
