export interface Palette {
  ground: string;
  ink: string;
  grey: string;
  red: string;
}

export type Tone = Exclude<keyof Palette, 'ground'>;

export const DARK: Palette = { ground: '#000000', ink: '#ffffff', grey: '#9c9c9c', red: '#ff6b61' };
export const LIGHT: Palette = { ground: '#ffffff', ink: '#000000', grey: '#636363', red: '#c4161c' };

export const FONT = 'PublicSans_400Regular';
export const TYPE = { huge: 30, row: 26, large: 21, body: 17, small: 14 } as const;
export const SPACE = { tiny: 4, small: 8, medium: 16, large: 24, margin: 28 } as const;
export const TARGET = 48;
