import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, GradientFill, Icon, Logo } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';

const BENEFITS = [
  { name: 'sync', icon: 'sync' },
  { name: 'categories', icon: 'sparkles' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

/** Below this window height the benefits would push the sign-in form off the screen. */
const MIN_FULL_HEIGHT = 760;

export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEIGHT;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      <GradientFill />
      <View>
        <Logo size={isCompact ? 48 : 64} />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onHeader"
        style={styles.headline}
      >
        {t('welcome.headline')}
      </AppText>
      {!isCompact && (
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} style={styles.benefit}>
              <View style={styles.benefitIcon}>
                <Icon name={icon} size={16} color="onHeader" />
              </View>
              <AppText color="onHeader" style={styles.benefitText}>
                {t(`welcome.benefits.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: radius.sheet + spacing.xl,
  },
  headline: { maxWidth: 300 },
  benefits: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitIcon: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  benefitText: { flex: 1 },
}));
