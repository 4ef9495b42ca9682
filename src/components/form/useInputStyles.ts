import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

const BORDER_WIDTH = 1.5;

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  withTrailingButton: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
  valueText: { flex: 1, paddingVertical: spacing.sm },
}));
