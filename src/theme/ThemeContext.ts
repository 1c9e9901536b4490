import { createContext, useContext } from 'react';
import { lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext(lightPalette);

/** The app's own text size, as a factor. The system's is applied on top. */
export const TextScaleContext = createContext(1);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
