import {PixelRatio} from 'react-native';
import {MOST_TEXT_SCALE} from '../../variables/limits';

/** A style length that follows the user's text size. A phone scales text by itself. */
export const scalable = (points) => points;

/** 1 at the usual text size, 2 at 200%. */
export const textScale = () =>
  Math.min(MOST_TEXT_SCALE, PixelRatio.getFontScale());
