import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SkeletonBlock } from '../feedback/Skeleton';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';

interface Props {
  figure: string;
  caption?: string;
}

/** The centered headline figure of a ScreenHeader. */
export function HeaderFigure({ figure, caption }: Props) {
  return (
    <View>
      <FittedText variant="hero" color="onHeader" align="center">
        {figure}
      </FittedText>
      {caption ? (
        <AppText color="onHeaderSecondary" align="center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

/** As tall as a HeaderFigure with a caption, so that the content stays in place when it loads. */
export function HeaderFigureSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock isOnHeader width={210} height={40} />
      <SkeletonBlock isOnHeader width={180} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
});
