import { createThemedStyles } from '../theme';

/** The filled box and the text of every input. */
export const useInputStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderColor: colors.fill,
    borderRadius: radii.card,
    borderWidth: 2,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
}));
