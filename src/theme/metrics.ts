export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radius = { field: 14, card: 20, sheet: 26, pill: 999 } as const

/** The least height and width of anything that can be pressed. */
export const TOUCH_TARGET = 44

/** One readable column, centred on tablets. */
export const column = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const
