import { View } from 'react-native';
import type { Profile } from '../../../api/profile';
import { AppText, Icon, Panel } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

interface Props {
  profile: Profile;
  onPress: () => void;
}

const AVATAR_SIZE = 48;

export function BusinessSummary({ profile, onPress }: Props) {
  const styles = useStyles();
  const [initial] = [...profile.business_name];
  return (
    <Panel onPress={onPress} style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="metric" color="primary" allowFontScaling={false}>
          {initial?.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.labels}>
        <AppText variant="section" numberOfLines={2}>
          {profile.business_name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {profile.email}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  labels: { flex: 1 },
}));
