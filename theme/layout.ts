import { StyleSheet } from 'react-native';

// These values equal the `gutter` and `grid` spacing classes in tailwind.config.js.
export const GUTTER = 20;
export const GRID_GAP = 14;

/** Limits text scaling in bars whose height cannot grow with the system's text size. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** For library components that take no class name. */
export const layoutStyles = StyleSheet.create({ fill: { flex: 1 } });
