import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import Copy from '../../../../components/Common/Copy';
import Note from '../../../../components/Common/Note';
import PushButton from '../../../../components/Common/PushButton';
import {formatClock} from '../../../../rules/sessionClock';
import {WATCH_FEELINGS, WATCH_MINUTES} from '../../../../rules/watch/protocol';
import {sampleWatch} from '../../../../services/watchLink/sampleWatch.web';

function pageOf({secondsLeft, asksFeeling, held}, t) {
  if (secondsLeft > 0) {
    return {
      line: t('watch.sample.left', {time: formatClock(secondsLeft)}),
      buttons: [[t('watch.sample.end'), sampleWatch.end]],
    };
  }
  if (asksFeeling) {
    return {
      line: t('watch.sample.feeling'),
      buttons: [...WATCH_FEELINGS, null].map((feeling) => [
        t(feeling ? `common.feelings.${feeling}` : 'watch.sample.skip'),
        () => sampleWatch.rate(feeling),
      ]),
    };
  }
  return {
    line: t('watch.sample.held', held),
    buttons: Object.keys(WATCH_MINUTES).map((actionId) => [
      t(`watch.sample.actions.${actionId}`),
      () => sampleWatch.start(actionId),
    ]),
  };
}

export default function Face() {
  const {t} = useTranslation();
  const face = useSyncExternalStore(sampleWatch.subscribe, sampleWatch.face);
  const running = face.secondsLeft > 0;
  useEffect(() => {
    if (running) {
      const timer = setInterval(sampleWatch.tick, 1000);
      return () => clearInterval(timer);
    }
  }, [running]);
  const {line, buttons} = pageOf(face, t);
  return (
    <>
      <Copy centred>{line}</Copy>
      {buttons.map(([label, onPress], place) => (
        // Keyed by place, so that the keyboard's focus stays in the panel.
        <PushButton
          key={place}
          kind="outline"
          label={label}
          onPress={onPress}
        />
      ))}
      {face.paused && <Note text={t('watch.sample.paused')} />}
    </>
  );
}
