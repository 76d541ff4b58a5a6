import {sessionOpened} from '../session/slice';
import {reducer} from './slice';

export default {
  reducer,
  // The last step waits behind the player and Feedback, after a relaunch too.
  listen: (listen) =>
    listen({
      actionCreator: sessionOpened,
      async effect({payload: {session}}, {dispatch}) {
        if (session.experimentId) {
          const {resumeExperiment} = await import('./list');
          await dispatch(resumeExperiment(session.experimentId));
        }
      },
    }),
};
