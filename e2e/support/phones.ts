export const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const SHORT_PHONE = { width: 375, height: 667, insets: { top: 20, bottom: 0 } };
