import { LIGHT_COLORS } from '@/theme/colors';
import { DISPLAY_PILL_SHADOW } from '@/theme/display';

/** Exposes the app's colours to styles.css as custom properties of the same names. */
export function applyTheme(): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(LIGHT_COLORS)) style.setProperty(`--${name}`, color);
  style.setProperty('--pill-shadow', DISPLAY_PILL_SHADOW);
}
