import bodyTour from './bodyTour.js';
import roomSounds from './roomSounds.js';
import threeThings from './threeThings.js';

export default [roomSounds, threeThings, bodyTour];
