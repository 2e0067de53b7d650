import { PALETTES } from '@secantly/domain/design/palettes.js';
import { useColorScheme } from 'react-native';

export function useSchemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Returns the palette of the system's colour scheme. */
export function useColors() {
  return PALETTES[useSchemeName()];
}
