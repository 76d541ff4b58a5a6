import phoneOutOfReach from './phoneOutOfReach.js';
import properMeal from './properMeal.js';
import refillWater from './refillWater.js';

export default [refillWater, phoneOutOfReach, properMeal];
