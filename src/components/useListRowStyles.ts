import { createStyles } from '@/themes/ThemeContext';
import { sizes, spacing } from '@/themes/tokens';

/** The layout that the rows of every list share. */
export const useListRowStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: 10,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.surfaceMuted },
  text: { flex: 1, gap: 2 },
  // For a row with an amount, which is beside its description or beneath it.
  inlineText: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stackedText: { flex: 1, gap: spacing.xs },
}));
