export const ScreenId = Object.freeze({
  LIBRARY: 'Library',
  PROJECT: 'Project',
  LYRICS: 'Lyrics',
  TAP_SYNC: 'TapSync',
  SING: 'Sing',
  MIX: 'Mix',
  EXPORT: 'Export',
  PRO: 'Pro',
  SETTINGS: 'Settings',
  CREDITS: 'Credits',
});
