import {Refusal} from './refusals.js';

/**
 * Counts one use in a single statement, so that no requests or instances can
 * pass the limit together. An instance whose clock is behind never turns the day back.
 */
async function take(db, userId, limit) {
  const today = new Date().toISOString().slice(0, 10);
  const onNewDay = (fresh, otherwise) =>
    db.raw(`CASE WHEN quotas.day < ? THEN ${fresh} ELSE ${otherwise} END`, [
      today,
    ]);
  const [taken] = await db('quotas')
    .insert({userId, day: today, used: 1})
    .onConflict('userId')
    .merge({
      day: onNewDay('excluded.day', 'quotas.day'),
      used: onNewDay('1', 'quotas.used + 1'),
    })
    .whereRaw('quotas.day < ? OR quotas.used < ?', [today, limit])
    .returning(['day', 'used']);
  return taken;
}

/** Runs `produce` on one use of the user's daily quota, which is given back if it throws. */
export async function spendQuota({db, userId, limit}, produce) {
  const taken = await take(db, userId, limit);
  if (!taken) {
    throw new Refusal('quota');
  }
  try {
    return {...(await produce()), quotaLeft: limit - taken.used};
  } catch (error) {
    await db('quotas').where({userId, day: taken.day}).decrement('used');
    throw error;
  }
}
