/** Colour tokens shared by the app, its WebView pages and the back office. */
export const PALETTES = {
  light: {
    background: '#fff8f3',
    cardBackground: '#ffffff',
    panelBackground: '#fff2e2',
    progressTrack: '#f7e6d0',
    border: '#e3cfb0',
    text: '#231a0d',
    textMuted: '#6b5a40',
    primary: '#b84300',
    primaryBorder: '#7f2e00',
    primaryTint: '#ffe3d3',
    primaryText: '#8f3400',
    buttonText: '#ffffff',
    info: '#0058ca',
    infoTint: '#dfe7ff',
    success: '#00702c',
    successTint: '#dcf5e2',
    danger: '#b3183c',
    dangerTint: '#ffe4e8',
    energy: '#f2a100',
    energyTint: '#fff0c7',
    energyText: '#7a4d00',
    heatMedium: '#ffb98c',
    heatHighest: '#7f2e00',
  },
  dark: {
    background: '#19140e',
    cardBackground: '#251e16',
    panelBackground: '#2e251b',
    progressTrack: '#3a2f22',
    border: '#4c3e2c',
    text: '#f8ecdd',
    textMuted: '#c4b298',
    primary: '#ff9a5c',
    primaryBorder: '#b85a1e',
    primaryTint: '#4a2410',
    primaryText: '#ffb98c',
    buttonText: '#2b1200',
    info: '#9fbcff',
    infoTint: '#1c2c52',
    success: '#74dc92',
    successTint: '#15341f',
    danger: '#ff9fb0',
    dangerTint: '#4a1622',
    energy: '#ffc247',
    energyTint: '#3f3008',
    energyText: '#ffd77f',
    heatMedium: '#8f3f10',
    heatHighest: '#ffd2b3',
  },
};

/** Brand colours are the same in both colour schemes. */
export const BRAND_COLORS = {
  gradientStart: '#c94f00',
  gradientEnd: '#7f2e00',
  foreground: '#ffffff',
  secant: '#ffc247',
};

/** Returns the palette as CSS custom property declarations, such as `--text: #231a0d;`. */
export function formatCssVariables(palette) {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join('');
}
