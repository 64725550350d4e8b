import { createStyles, radius, sizes, spacing } from '../../theme';

/** The outline shared by every form field. */
export const useFieldStyles = createStyles(({ colors }) => ({
  container: { gap: 6 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
}));
