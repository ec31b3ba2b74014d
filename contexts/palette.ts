import { createContext, use } from 'react';
import { DARK, type Palette } from '@/utils/theme';

export const PaletteContext = createContext(DARK);

export function usePalette(): Palette {
  return use(PaletteContext);
}
