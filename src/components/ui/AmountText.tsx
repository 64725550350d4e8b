import { useFormat, type AmountOptions, type DecimalValue } from '../../utils';
import { AppText, type AppTextProps } from './AppText';
import { FittedText } from './FittedText';

interface Props extends AmountOptions, Omit<AppTextProps, 'children'> {
  amount: DecimalValue;
  currency: string;
  /** Shows money in as green with a plus sign. */
  isSigned?: boolean;
  /** Draws the fraction digits in a smaller size. */
  hasSmallFraction?: boolean;
}

const LARGE_VARIANTS = new Set(['hero', 'display', 'title', 'metric']);

/** A formatted amount. The large variants scale down to fit their container. */
export function AmountText({
  amount,
  currency,
  isSigned = false,
  hasSmallFraction = false,
  sign = isSigned ? 'always' : 'auto',
  precision,
  isApproximate,
  variant = 'bodyStrong',
  color = isSigned && Number(amount) > 0 ? 'primary' : 'text',
  ...textProps
}: Props) {
  const { formatMoney } = useFormat();
  const text = formatMoney(amount, currency, {
    sign,
    precision,
    isApproximate,
  });
  const fraction = hasSmallFraction ? /\.\d+$/.exec(text)?.[0] : undefined;
  const TextComponent = LARGE_VARIANTS.has(variant) ? FittedText : AppText;
  return (
    <TextComponent isTabular variant={variant} color={color} {...textProps}>
      {fraction ? text.slice(0, -fraction.length) : text}
      {fraction && (
        <AppText isTabular variant="metric" color={color}>
          {fraction}
        </AppText>
      )}
    </TextComponent>
  );
}
