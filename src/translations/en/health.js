export default {
  title: 'Sleep and heart',
  access: 'Health access',
  accessHint:
    'Shows your sleep, resting heart rate and HRV in Review. It only reads, and nothing leaves this phone.',
  invite: 'Show sleep and heart data',
  question: {
    title: 'Show your sleep and heart data?',
    reads:
      'Review will show your sleep, sleep stages, heart rate and heart rate variability from this phone’s health store.',
    keeps:
      'The data is only read. It is never saved, exported or sent anywhere.',
    judges:
      'There are no scores, and it never changes which break is suggested.',
    next: 'Your phone may ask next which of these to share.',
    allow: 'Allow',
    decline: 'Not now',
  },
  obstacle: {
    denied: 'This app is not allowed to read your sleep and heart data.',
    absent:
      'This device has no health store to read sleep and heart data from.',
    outdated:
      'To see sleep and heart data, install or update Health Connect in the Play Store.',
  },
  maybeRefused:
    'No sleep or heart data in these four weeks. If you expected some, check this app’s access in Health, under your picture, then Apps.',
  withheld: 'Not shared with this app: {{metrics}}.',
  noHistory:
    'Without access to past data, nights from over 30 days before you gave access stay hidden.',
  metrics: {
    sleep: 'sleep',
    restingHeartRate: 'resting heart rate',
    hrv: 'HRV',
    heartRate: 'heart rate',
  },
  openSettings: 'Open health settings',
  sampleNights: 'Sample nights',
  loading: 'Reading your nights…',
  emptyWeek:
    'Nothing was recorded in this week. Nights appear once your watch or sleep app has synced with this phone.',
  observation:
    'For personal observation only. These are a device’s estimates, not medical measurements.',
  noData: 'No data',
  hours: '{{hours}} h',
  hoursMinutes: '{{hours}} h {{minutes}} min',
  bpm: '{{value}} bpm',
  ms: '{{value}} ms',
  percent: '{{percent}}%',
  span: '{{from}} to {{to}}',
  usual: 'Usually {{range}}',
  noUsual: 'A usual range needs {{count}} nights',
  latest: 'Latest night',
  nights: 'Night by night',
  trends: 'Four weeks',
  trendsHint:
    '{{days}}. A shaded band is your own usual range: it holds about 8 in 10 of these nights.',
  nightName: {
    night: '{{eve}}–{{day}}',
    day: '{{day}}, daytime',
    evening: '{{day}}, evening',
  },
  kinds: {
    inBedOnly: 'In bed only',
    napOnly: 'Nap only',
    partial: 'Partly recorded',
  },
  kindNotes: {
    inBedOnly: 'Time in bed was recorded, but not how much of it was sleep.',
    napOnly: 'No sleep on this date was long enough to count as a night.',
    partial:
      'Records cover under half of the time in bed, so the sleep trend leaves this night out.',
  },
  napped_one: 'Nap {{time}}',
  napped_other: 'Naps {{time}}',
  parts: {
    awake: 'Awake',
    rem: 'REM',
    light: 'Light',
    deep: 'Deep',
    unspecified: 'Asleep, no stage',
    inBed: 'In bed',
    nap: 'Nap',
  },
  asleep: 'Asleep',
  awakeFor: 'Awake in bed {{time}}',
  stages: 'Stages',
  fellAsleep: 'Fell asleep',
  woke: 'Woke',
  recordedFrom: 'Recorded from',
  recordedUntil: 'Recorded until',
  wentToBed: 'Went to bed',
  gotUp: 'Got up',
  clockForward: 'The clock went forward {{time}} meanwhile.',
  clockBack: 'The clock went back {{time}} meanwhile.',
  source_one: 'Sleep source: {{names}}',
  source_other: 'Sleep sources: {{names}}',
  laneText_one: '{{part}}: one stretch, from {{first}} to {{last}}',
  laneText_other:
    '{{part}}: {{count}} stretches between {{first}} and {{last}}, the longest {{longest}}',
  heartRate: 'Heart rate',
  heartLoading: 'Reading…',
  heartAverage: '{{average}} bpm on average',
  heartRange: 'Lowest {{lowest}}, highest {{highest}} bpm, from {{source}}',
  heartText:
    'Heart rate through the night: {{first}} bpm at first and {{last}} at last, between {{lowest}} and {{highest}}',
  trendText: '{{measure}} by date: {{values}}',
  measures: {
    sleep: 'Sleep',
    inBed: 'Time in bed',
    restingHeartRate: 'Resting heart rate',
    hrv: 'HRV',
    rmssd: 'HRV (RMSSD)',
    sdnn: 'HRV (SDNN)',
  },
  meanings: {
    sleep: 'The time recorded as asleep, without time awake or naps.',
    inBed: 'The time recorded as spent in bed, whether asleep or not.',
    stages:
      'Stages are kinds of sleep that take turns through a night. Deep is the hardest to wake from, REM has most dreams, and light, which Apple calls Core, is the rest.',
    restingHeartRate:
      'How many times a minute your heart beats at rest, as your device gives it for the day.',
    hrv: 'Heart rate variability: how much the time between heartbeats varies in the night.',
    rmssd:
      'Heart rate variability in the night. RMSSD is how much the time between heartbeats changes from one beat to the next.',
    sdnn: 'Heart rate variability in the night. SDNN is how widely the times between heartbeats spread around their average.',
  },
  failure: {
    locked:
      'Health data cannot be read while the phone is locked. Unlock it and try again.',
    unreadable: 'Your health data could not be read.',
    noSettings:
      'The settings could not be opened from here. Look for Health or Health Connect in your phone’s settings.',
  },
};
