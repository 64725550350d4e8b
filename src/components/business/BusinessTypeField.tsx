import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useFieldStyles } from '../forms/fieldStyles';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { BUSINESS_TYPES, type BusinessFieldProps } from './businessForm';

export function BusinessTypeField({ control }: BusinessFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { field } = useController({ control, name: 'business_type' });
  return (
    <View
      role="radiogroup"
      aria-label={t('common.business.type')}
      style={styles.group}
    >
      {BUSINESS_TYPES.map(({ type, icon, color }) => {
        const isSelected = type === field.value;
        return (
          <ListRow
            key={type}
            role="radio"
            aria-checked={isSelected}
            title={t(`common.business.types.${type}.name`)}
            subtitle={t(`common.business.types.${type}.description`)}
            leading={<IconCircle icon={icon} color={color} size={40} />}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            }
            onPress={() => field.onChange(type)}
            style={[
              fieldStyles.frame,
              styles.option,
              isSelected && fieldStyles.focused,
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: { gap: spacing.md, paddingVertical: spacing.md },
});
