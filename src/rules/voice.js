// Apple lists joke and robot voices beside its natural ones.
const UNNATURAL = /speech\.synthesis\.voice|eloquence/i;

const tagOf = (voice) => voice.language.replace('_', '-').toLowerCase();

const staysOnDevice = (voice) =>
  voice.localService !== false && !voice.identifier.endsWith('-network');

/** The best English voice that sends no text off the device, or null. */
export function chooseVoice(voices, languageTag) {
  const merit = (voice) =>
    8 * !UNNATURAL.test(voice.identifier) +
    4 * voice.identifier.endsWith('-local') +
    2 * (tagOf(voice) === languageTag.toLowerCase()) +
    (voice.quality === 'Enhanced');
  return (
    voices
      .filter(
        (voice) => /^eng?(-|$)/.test(tagOf(voice)) && staysOnDevice(voice),
      )
      .sort((a, b) => merit(b) - merit(a))[0] ?? null
  );
}
