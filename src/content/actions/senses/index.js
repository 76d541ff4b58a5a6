import bodyTour from './bodyTour.js';
import oneObject from './oneObject.js';
import roomSounds from './roomSounds.js';
import slowDrink from './slowDrink.js';
import softThings from './softThings.js';
import threeThings from './threeThings.js';
import warmAndCool from './warmAndCool.js';

export default [
  roomSounds,
  threeThings,
  softThings,
  oneObject,
  slowDrink,
  bodyTour,
  warmAndCool,
];
