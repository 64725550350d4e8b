import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { limits } from '../../../api/limits';
import type { SummaryStep } from '../../../api/statements';
import {
  AppText,
  Badge,
  Panel,
  SelectField,
  TextField,
} from '../../../components';
import { CurrencySheet } from '../../../components/forms/CurrencySheet';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { parseBalance, type AccountValues } from '../useAccountForm';

// The decimal pad of iOS has no minus sign, which an overdraft needs.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  control: Control<AccountValues>;
  summary: SummaryStep;
  title: string;
  isNewAccount: boolean;
}

export function AccountFields({
  control,
  summary,
  title,
  isNewAccount,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, getCurrencyName, getCurrencySymbol } = useFormat();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { field: currency } = useController({ control, name: 'currency' });
  const date = formatDate(summary.balance_date);

  return (
    <Panel
      title={title}
      action={<Badge label={t(`accounts.type.${summary.account_type}`)} />}
    >
      <View style={styles.fields}>
        {isNewAccount && (
          <TextField
            control={control}
            name="name"
            label={t('statements.form.name')}
            placeholder={t(
              `statements.form.namePlaceholders.${summary.account_type}`,
            )}
            maxLength={limits.StatementImport.account_name.maxLength}
            autoCapitalize="words"
            rules={{
              validate: name =>
                name.trim() !== '' || t('statements.form.nameRequired'),
            }}
          />
        )}
        {isNewAccount && summary.statement.currency === null && (
          <View style={styles.fieldWithHint}>
            <SelectField
              label={t('statements.form.currency')}
              value={`${getCurrencyName(currency.value)} · ${currency.value}`}
              onPress={() => setIsChoosingCurrency(true)}
            />
            <AppText variant="secondary" color="textSecondary">
              {t('statements.form.currencyHint')}
            </AppText>
          </View>
        )}
        <View style={styles.fieldWithHint}>
          <TextField
            control={control}
            name="balance"
            label={
              summary.account_type === 'credit'
                ? t('statements.form.owed', { date })
                : t('statements.form.balance', { date })
            }
            prefix={getCurrencySymbol(currency.value)}
            keyboardType={SIGNED_KEYBOARD}
            rules={{
              required: t('statements.form.balanceRequired'),
              validate: (_, values) =>
                parseBalance(values) !== null ||
                t('statements.form.balanceInvalid'),
            }}
          />
          <AppText variant="secondary" color="textSecondary">
            {t(`statements.form.balanceSources.${summary.balance_source}`)}
          </AppText>
        </View>
      </View>
      <CurrencySheet
        isOpen={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        title={t('statements.form.currency')}
        selectedCurrency={currency.value}
        onSelect={currency.onChange}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  fieldWithHint: { gap: spacing.xs },
});
