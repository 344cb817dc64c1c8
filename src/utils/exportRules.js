export const EXPORT_FORMATS = {
  m4a: {
    mimeType: 'audio/mp4',
    qualities: {standard: '128 kbps', high: '256 kbps', lossless: 'ALAC'},
  },
  wav: {
    mimeType: 'audio/wav',
    qualities: {standard: '16-bit', high: '24-bit', lossless: '24-bit'},
  },
  mp3: {
    mimeType: 'audio/mpeg',
    qualities: {standard: '128 kbps', high: '256 kbps'},
  },
};

export const requiresPro = quality => quality !== 'standard';

/** The nearest quality that `format` has and the user may export. */
export const resolveQuality = (quality, format, isPro) => {
  if (!isPro) {
    return 'standard';
  }
  return quality in EXPORT_FORMATS[format].qualities ? quality : 'high';
};
