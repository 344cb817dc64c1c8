import {WINDOW_MS} from '../media/envelope.js';
import {findOnsetDelayMs} from './onsetDelay.js';
import {measureActiveRms} from './voiceAnalysis.js';

// More than this adds time and no accuracy.
const MAX_COMPARED_MS = 5 * 60 * 1000;

const describeEnvelope = powers => ({
  powers,
  activeRms: measureActiveRms(powers),
});

/**
 * Compares a take, whose first sample belongs at `leadMs` of a backing played at
 * `tempo`, with the original singer. Resolves how late it is (null when unclear)
 * and the gain that brings it to that singer's level (null when either is silent).
 */
export const matchTake = async (
  {meter},
  {voiceTrack, vocalsTrack, leadMs, tempo},
  {signal} = {},
) => {
  const durationMs = Math.min(
    Math.max(voiceTrack.durationMs + leadMs, 0),
    MAX_COMPARED_MS,
  );
  const voice = await meter.measureTrack(voiceTrack, {
    startMs: -leadMs,
    durationMs,
    signal,
  });
  const vocals = await meter.measureTrack(vocalsTrack, {
    durationMs: (durationMs + 2 * WINDOW_MS) * tempo,
    signal,
  });

  const take = describeEnvelope(voice.powers);
  const reference = describeEnvelope(
    voice.powers.map((_, index) => vocals.powers[Math.round(index * tempo)]),
  );
  const isComparable = take.activeRms > 0 && reference.activeRms > 0;
  return {
    delayMs: findOnsetDelayMs(reference, take),
    levelRatio: isComparable ? reference.activeRms / take.activeRms : null,
  };
};
