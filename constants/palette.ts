/** Plain data, so that the console and the server's pages can share it. Text shades pass WCAG AA. */
export const colors = {
  brand: '#467655',
  forest: '#345635',
  sage: '#6B8F71',
  page: '#FAFDF7',
  field: '#F0F5EB',
  tinted: '#E8F0DE',
  card: '#FFFFFF',
  outline: 'rgba(74,124,89,0.18)',
  inputOutline: '#6F9E73',
  ink: '#0D2B1D',
  secondary: '#3D5A42',
  muted: '#57725B',
  faint: '#A8C4AD',
  success: '#157C3B',
  amber: '#966006',
  error: '#D71212',
  info: '#0B61EE',
  grey: '#656C79',
  onDark: '#FFFFFF',
  onDarkSoft: 'rgba(255,255,255,0.85)',
  darkTile: 'rgba(255,255,255,0.15)',
  darkStrip: 'rgba(0,0,0,0.15)',
  scrim: 'rgba(0,0,0,0.5)',
  avatars: ['#345635', '#4A7C59', '#5F7E64', '#637D5C'],
  chat: {
    header: '#1A5C38',
    typing: '#90EE90',
    wall: '#ECE5DD',
    own: '#DCF8C6',
    theirs: '#FFFFFF',
    text: '#111111',
    time: '#767676',
    ownTime: '#57745C',
    tick: '#7E8F70',
    tickRead: '#0992D0',
    marker: '#E1F5FE',
    markerText: '#555555',
    composer: '#F0F0F0',
    send: '#1EAA52',
  },
} as const;

/** A six-digit colour at an opacity from 0 to 1. */
export const wash = (hex: string, opacity: number) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
