import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** The box that every text input and picker is drawn in. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `inset 0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
