import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Screen, ScreenHeader } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

interface Props {
  fileName?: string;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen around every step before and after the summary. */
export function ImportFrame({ fileName, onBack, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <ScreenHeader title={t('statements.title')} onBack={onBack}>
      {fileName !== undefined && (
        <View style={styles.file}>
          <Icon name="document-text" size={16} color="onHeader" />
          <AppText
            variant="secondaryMedium"
            color="onHeader"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
          >
            {fileName}
          </AppText>
        </View>
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  file: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  fileName: { flexShrink: 1 },
}));
