import { View } from 'react-native';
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
