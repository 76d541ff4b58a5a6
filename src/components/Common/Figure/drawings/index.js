import attention from './attention';
import back from './back';
import breath from './breath';
import eyes from './eyes';
import hands from './hands';
import neck from './neck';
import senses from './senses';
import standing from './standing';
import task from './task';
import windDown from './windDown';

export default {
  attention,
  back,
  breath,
  eyes,
  hands,
  neck,
  senses,
  standing,
  task,
  windDown,
};
