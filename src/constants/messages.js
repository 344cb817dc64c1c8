export const STATUS_LABELS = {
  imported: 'Imported',
  queued: 'Queued',
  separating: 'Separating',
  separated: 'Separated',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

export const METHOD_LABELS = {
  auto: 'Automatic',
  fast: 'Fast',
  hq: 'High quality',
};

export const TRACK_LABELS = {
  original: 'Original',
  instrumental: 'Instrumental',
  vocals: 'Vocals',
};

export const UNKNOWN_ARTIST = 'Unknown artist';

export const SEPARATION_FAILURES = {
  decode: "This song's audio couldn't be read. The file may be damaged.",
  memory: 'Your phone ran out of memory. Fast needs less of it.',
  storage: "There isn't enough free storage. Free some space, then retry.",
  interrupted: 'Separation was interrupted. Retry picks up where it stopped.',
};

export const LOW_BATTERY_WARNING =
  'Your battery is below 15%. Plug in so that separation can finish.';

export const LOW_MEMORY_WARNING =
  'This phone has less than 4 GB of memory. High quality may run slowly or stop.';

// What to do about an error, by its code.
const ERROR_ADVICE = {
  storage: 'Your phone is out of storage. Free some space and try again.',
  memory: 'Your phone is low on memory. Close other apps and try again.',
  decode: 'The audio is damaged, protected or not MP3, M4A, WAV or FLAC.',
  saveFailed: "Your changes aren't saved yet. Check your free storage.",
  encoding:
    "Its text encoding isn't supported. Save it as UTF-8 and try again.",
  tooLarge: 'Lyrics files can be up to 1 MB.',
  noLyrics: 'There are no lyrics in it.',
  proRequired: 'This quality needs Pro.',
};

export const getErrorAdvice = error =>
  ERROR_ADVICE[error?.code] ?? 'Something went wrong. Please try again.';

export const LOOKUP_FAILURES = {
  offline: "You're offline — type lyrics instead",
  notFound: 'No lyrics found. Check the title and artist, or type them in.',
};

export const PRESET_TEXTS = {
  none: {label: 'None', description: 'Your voice exactly as recorded'},
  studio: {label: 'Studio', description: 'Even, clear and close, with no echo'},
  warm: {label: 'Warm', description: 'Fuller lows and softer highs'},
  concert: {label: 'Concert', description: 'The space of a concert hall'},
  dream: {label: 'Dream', description: 'A long, shimmering reverb with chorus'},
};

export const EXPORT_SOURCE_TEXTS = {
  instrumental: {label: 'Instrumental', fileLabel: 'Karaoke'},
  mix: {label: 'Mixed take', fileLabel: 'Cover'},
  vocals: {label: 'Vocals only', fileLabel: 'Vocals'},
};

export const QUALITY_LABELS = {
  standard: 'Standard',
  high: 'High',
  lossless: 'Lossless',
};

export const PLAN_TEXTS = {
  monthly: {
    name: 'Monthly',
    detail: 'Billed every month',
    terms: 'Renews every month until you cancel it in the store.',
  },
  lifetime: {
    name: 'Lifetime',
    detail: 'Pay once',
    terms: 'One payment, no subscription.',
  },
};

export const PURCHASES_UNAVAILABLE =
  "Purchases aren't available in this version of Unsung.";

export const PRIVACY_NOTE =
  'Your songs, recordings and performances stay on this phone. They are never uploaded, stored on a server or used for training. There is no account.';
