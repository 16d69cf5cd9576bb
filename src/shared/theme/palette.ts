/** A foreground colour and the tinted background that it is legible on. */
export interface Tint {
  color: string;
  container: string;
}

export interface Palette {
  background: string;
  surface: string;
  border: string;
  /** The edge of inputs and outlined buttons. */
  outline: string;
  textPrimary: string;
  textSecondary: string;
  primary: string;
  /** Text and icons on `primary` or on any other tone's colour. */
  onPrimary: string;
  otp: string;
  otpContainer: string;
  safe: string;
  safeContainer: string;
  review: string;
  reviewContainer: string;
  suspicious: string;
  suspiciousContainer: string;
  neutralContainer: string;
  /** Translucent layer under a pressed control. */
  pressed: string;
  /** Translucent track of a progress bar, visible on every container. */
  track: string;
  toggleThumb: string;
  /** Translucent layer behind dialogs and sheets. */
  scrim: string;
  /** Tell senders apart. Red and amber are left out, because they mean a warning. */
  avatarTints: readonly Tint[];
}

export const lightPalette: Palette = {
  background: '#F8FAFD',
  surface: '#FFFFFF',
  border: '#DADCE0',
  outline: '#888A8E',
  textPrimary: '#202124',
  textSecondary: '#5F6368',
  primary: '#0567DB',
  onPrimary: '#FFFFFF',
  otp: '#0567DB',
  otpContainer: '#E4EEFC',
  safe: '#027E33',
  safeContainer: '#E7F5EA',
  review: '#8C6700',
  reviewContainer: '#FEF3D2',
  suspicious: '#D0251C',
  suspiciousContainer: '#FCE8E7',
  neutralContainer: '#EEF1F5',
  pressed: 'rgba(32, 33, 36, 0.08)',
  track: 'rgba(32, 33, 36, 0.14)',
  toggleThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  avatarTints: [
    {color: '#0567DB', container: '#E4EEFC'},
    {color: '#6D3FD1', container: '#EEE8FC'},
    {color: '#027E33', container: '#E7F5EA'},
    {color: '#A8279B', container: '#FAE6F7'},
    {color: '#00747F', container: '#DCF3F5'},
    {color: '#5B6B00', container: '#EEF3D3'},
  ],
};

export const darkPalette: Palette = {
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  outline: '#637389',
  textPrimary: '#F8FAFC',
  textSecondary: '#99A8BD',
  primary: '#38BDF8',
  onPrimary: '#0F172A',
  otp: '#38BDF8',
  otpContainer: '#223F57',
  safe: '#12BA82',
  safeContainer: '#1C3F46',
  review: '#F59E0B',
  reviewContainer: '#3E3B34',
  suspicious: '#FF847F',
  suspiciousContainer: '#3D2D3C',
  neutralContainer: '#293548',
  pressed: 'rgba(248, 250, 252, 0.1)',
  track: 'rgba(248, 250, 252, 0.12)',
  toggleThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
  avatarTints: [
    {color: '#38BDF8', container: '#223F57'},
    {color: '#BFA6FF', container: '#37325E'},
    {color: '#12BA82', container: '#1C3F46'},
    {color: '#F29BE6', container: '#482F55'},
    {color: '#4FD8DE', container: '#1A4350'},
    {color: '#BED65C', container: '#364232'},
  ],
};
