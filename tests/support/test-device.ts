/** The phone that both the Jest and the Playwright harness simulate. */
export const WINDOW_SIZE = { width: 390, height: 844 };
export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const DEVICE_ZONE = 'America/Chicago';
export const DEFAULT_NOW = '2027-11-12T14:21:00-06:00';
