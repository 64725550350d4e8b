import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparedMonths } from '../../../api/reports';
import {
  FittedText,
  Icon,
  IconButton,
  MonthSheet,
  Panel,
} from '../../../components';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  months: ComparedMonths;
  minMonth: string;
  maxMonth: string;
  onChange: (months: ComparedMonths) => void;
}

interface MonthPickerProps extends Props {
  field: keyof ComparedMonths;
}

function MonthPicker({ field, months, onChange, ...bounds }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`analysis.pickers.${field}`);
  const value = formatDate(months[field], 'shortYearMonth');

  return (
    <>
      <Panel
        aria-label={`${label}, ${value}`}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        <View style={styles.value}>
          <FittedText variant="bodyMedium">{value}</FittedText>
        </View>
        <Icon name="chevron-down" size={16} color="text" />
      </Panel>
      <MonthSheet
        {...bounds}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        selectedMonth={months[field]}
        onSelect={month => onChange({ ...months, [field]: month })}
      />
    </>
  );
}

export function MonthPickers(props: Props) {
  const { t } = useTranslation();
  const { months, onChange } = props;

  return (
    <View style={styles.row}>
      <MonthPicker {...props} field="first_month" />
      <IconButton
        icon="swap-horizontal"
        size={20}
        label={t('analysis.pickers.swap')}
        onPress={() =>
          onChange({
            first_month: months.second_month,
            second_month: months.first_month,
          })
        }
        style={styles.swap}
      />
      <MonthPicker {...props} field="second_month" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { flex: 1 },
  swap: { marginHorizontal: -spacing.xs },
});
