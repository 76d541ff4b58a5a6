import {useColorScheme} from 'react-native';
import {players} from '../assets/styles/palettes';

/** @param {string} mood `day`, `night` or a wind-down phase */
export default function usePlayerColors(mood) {
  return players[useColorScheme() === 'dark' ? 'dark' : 'light'][mood];
}
