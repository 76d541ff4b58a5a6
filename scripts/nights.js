import {NIGHT_METRICS} from '../src/rules/health/access.js';
import {buildNights} from '../src/rules/health/nights.js';
import {soundSamples} from '../src/rules/health/samples.js';
import {readRecording, runOnPath} from './nights/files.js';

function reportSkipped(samples, metric) {
  const skipped = (samples[metric] ?? []).filter(
    (sample) => soundSamples({[metric]: [sample]}, metric).length === 0,
  );
  if (skipped.length > 0) {
    console.error(
      `Skipped ${skipped.length} of ${samples[metric].length} ${metric} samples as malformed (see docs/health.md). The first: ${JSON.stringify(skipped[0]).slice(0, 200)}`,
    );
  }
}

runOnPath('npm run -s nights -- FILE', (path) => {
  const samples = readRecording(path);
  NIGHT_METRICS.forEach((metric) => reportSkipped(samples, metric));
  const lines = buildNights(samples).map(
    (night) => `\n${JSON.stringify(night)}`,
  );
  console.log(`[${lines.join(',')}\n]`);
});
