import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { useFormat } from '../../utils';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  /** Epoch milliseconds of the last successful request, or null if there was none. */
  updatedAt: number | null;
}

export function OfflineNotice({ updatedAt }: Props) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="cloud-offline" size={16} />
      <AppText variant="secondary" color="textSecondary" style={styles.message}>
        {updatedAt === null
          ? t('common.offline.notice')
          : t('common.offline.lastUpdated', {
              time: formatTimestamp(updatedAt),
            })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.notice,
  },
  message: { flex: 1 },
}));
