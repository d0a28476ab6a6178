const shared = {
    brandFill: '#8D1B3D',
    brandFillEnd: '#6B1530',
    onBrand: '#FFFFFF',
    onBrandQuiet: '#F3D5DE',
    onBrandTint: 'rgba(255, 255, 255, 0.16)',
    gold: '#C9A227',
    onGold: '#1A1A1A',
    /** Behind part pictures, which are drawn on white in both themes. */
    paper: '#FFFFFF',
    onPaper: '#6A6A6A',
    /** Behind the camera and full-screen pictures. */
    night: '#000000',
    scrim: 'rgba(0, 0, 0, 0.55)',
    strip: '#2C2C30',
    transparent: 'transparent'
};

const light = {
    ...shared,
    page: '#FAFAFA',
    card: '#FFFFFF',
    sunken: '#F1F1F2',
    border: '#E5E5E5',
    outline: '#8E8E93',
    text: '#1A1A1A',
    quiet: '#6A6A6A',
    quietTint: '#F1F1F2',
    brand: '#8D1B3D',
    brandTint: '#F7EBEF',
    success: '#047857',
    successTint: '#E6F4EF',
    warning: '#92400E',
    warningTint: '#FDF1DC',
    danger: '#B91C1C',
    dangerTint: '#FCEAEA',
    info: '#1D4ED8',
    infoTint: '#E8EEFC',
    highlight: '#F7E7A8',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.07)'
};

export type Palette = typeof light;

const dark: Palette = {
    ...shared,
    page: '#0A0A0B',
    card: '#1C1C1F',
    sunken: '#26262A',
    border: '#2C2C30',
    outline: '#71717A',
    text: '#FAFAFA',
    quiet: '#A1A1AA',
    quietTint: '#2C2C30',
    brand: '#F08CA8',
    brandTint: '#3A1A24',
    success: '#34D399',
    successTint: '#14332A',
    warning: '#FBBF24',
    warningTint: '#3A2E12',
    danger: '#F87171',
    dangerTint: '#3B1B1D',
    info: '#93C5FD',
    infoTint: '#1B2A41',
    highlight: '#5A4710',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.4)'
};

export const palettes = { light, dark };

/** Colours that have a tint to stand on. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'quiet';
export type Ink = Exclude<keyof Palette, 'shadow'>;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 720;

export const font = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    heavy: 'Inter_800ExtraBold'
};

export const typeScale = {
    display: { fontFamily: font.heavy, fontSize: 32, lineHeight: 38 },
    title: { fontFamily: font.heavy, fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
    subheading: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
    strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
    small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
    tag: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 }
};
export type TextVariant = keyof typeof typeScale;
