export const HQ_MIN_MEMORY_MB = 4096;
export const LOW_BATTERY_LEVEL = 0.15;
export const ENTITLEMENT_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export const MAX_GAIN = 1.5;
export const MAX_VOICE_OFFSET_MS = 300;
export const MAX_LYRICS_OFFSET_MS = 10000;

export const MAX_SEMITONES = 6;
export const MIN_TEMPO_PERCENT = 70;
export const MAX_TEMPO_PERCENT = 130;

export const LYRICS_TIMEOUT_MS = 10000;
