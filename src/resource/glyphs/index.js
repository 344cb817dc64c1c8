const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${
    2 * radius
  } 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const drawGear = () => {
  const points = Array.from({length: 32}, (_, index) => {
    const angle = ((index - 0.5) * Math.PI) / 16;
    const radius = index % 4 < 2 ? 9.8 : 7.2;
    return `${(12 + radius * Math.cos(angle)).toFixed(2)} ${(
      12 +
      radius * Math.sin(angle)
    ).toFixed(2)}`;
  });
  return `M${points.join('L')}Z${drawCircle(12, 12, 2.8)}`;
};

const MICROPHONE =
  'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0ZM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21';

// Paths on a 24-point grid, stroked 2 points wide.
export const GLYPH_PATHS = {
  alert: 'M12 4l9 16H3ZM12 10.5v3.5M12 17v.01',
  back: 'M15 5l-7 7 7 7',
  bin: 'M4 7h16M9.5 7V4h5v3M6.5 7l.8 13h9.4l.8-13M10.2 11v5M13.8 11v5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  crown: 'M4 8l4.5 4L12 6l3.5 6L20 8l-1.7 9.5H5.7Z',
  forward: 'M9 5l7 7-7 7',
  gear: drawGear(),
  headphones:
    'M4 15v-3a8 8 0 0 1 16 0v3M4 14h3.5v6H5.5A1.5 1.5 0 0 1 4 18.5ZM20 14h-3.5v6h2a1.5 1.5 0 0 0 1.5-1.5Z',
  info: `${drawCircle(12, 12, 9)}M12 11v5.5M12 7.7v.01`,
  loop: 'M4 12v-1a4 4 0 0 1 4-4h12l-3-3M20 12v1a4 4 0 0 1-4 4H4l3 3',
  lyrics: 'M4 6h16M4 12h16M4 18h9',
  mic: MICROPHONE,
  micOff: `${MICROPHONE}M4 3.5l16 17`,
  minus: 'M6 12h12',
  more: [5, 12, 19].map(x => drawCircle(x, 12, 0.9)).join(''),
  note: `M9 17.5V6l11-2v11.5${drawCircle(6.5, 17.5, 2.5)}${drawCircle(
    17.5,
    15.5,
    2.5,
  )}`,
  pause: 'M7.5 6h2v12h-2ZM14.5 6h2v12h-2Z',
  play: 'M8.5 6l10 6-10 6Z',
  plus: 'M6 12h12M12 6v12',
  restart: 'M4.7 13.5A7.5 7.5 0 1 0 6.5 7L4.5 9M4.5 4.5V9H9',
  save: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M5 20h14',
  search: `${drawCircle(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  share: 'M12 15V4M8 7.5l4-4 4 4M5 12v8h14v-8',
  shield:
    'M12 3l7.5 3v6c0 4.2-3 7.4-7.5 9-4.5-1.6-7.5-4.8-7.5-9V6ZM9 12l2.2 2.2L15 10',
  sliders: `M4 7h8.5M17.5 7H20M4 17h2.5M11.5 17H20${drawCircle(
    15,
    7,
    2.5,
  )}${drawCircle(9, 17, 2.5)}`,
  stop: 'M6.5 6.5h11v11h-11Z',
};

export const SOLID_GLYPHS = ['crown', 'pause', 'play', 'stop'];
