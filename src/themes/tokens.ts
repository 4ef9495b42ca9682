export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 22, xl: 28 } as const;

export const radii = { input: 16, group: 22, card: 26, panel: 36, full: 999 } as const;

/** Heights are minimums: every control grows with its text. */
export const sizes = {
  touchTarget: 44,
  chip: 34,
  input: 50,
  button: 54,
  settingsRow: 54,
  topBar: 56,
  listRow: 66,
  tabBar: 64,
  /** The window width from which the list and the detail sit side by side. */
  wideLayout: 768,
  readableWidth: 620,
} as const;

export const durationsMs = { figure: 220, tab: 260, meter: 500 } as const;
