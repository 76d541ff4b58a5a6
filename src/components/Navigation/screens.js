import deferred from '../Common/deferred';

// Every screen but the two that a launch can open on loads after it.

export const Player = deferred(() => import('../../screen/Player'));
export const Feedback = deferred(() => import('../../screen/Feedback'));
export const WindDown = deferred(() => import('../../screen/WindDown'));
export const Experiments = deferred(() => import('../../screen/Experiments'));
export const Experiment = deferred(() => import('../../screen/Experiment'));
export const Review = deferred(() => import('../../screen/Review'));
export const Settings = deferred(() => import('../../screen/Settings'));
export const AskAi = deferred(() => import('../../screen/AskAi'));
export const Unlock = deferred(() => import('../../screen/Unlock'));
