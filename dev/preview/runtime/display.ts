export const SCREEN_SIZES = {
  regular: {label: '390 × 844', width: 390, height: 844},
  small: {label: '320 × 640', width: 320, height: 640},
};

export interface Display {
  screenSize: keyof typeof SCREEN_SIZES;
  fontScale: number;
}

/** In `sessionStorage`, which a reset of the phone leaves intact. */
const STORAGE_KEY = 'textward-preview-display';

export function readDisplay(): Display {
  const json = sessionStorage.getItem(STORAGE_KEY);
  return json === null
    ? {screenSize: 'regular', fontScale: 1}
    : (JSON.parse(json) as Display);
}

export function saveDisplay(changes: Partial<Display>): void {
  sessionStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readDisplay(), ...changes}),
  );
}

export function applyScreenSize(pageDocument: Document): void {
  const {width, height} = SCREEN_SIZES[readDisplay().screenSize];
  pageDocument.body.style.setProperty('--screen-width', `${width}px`);
  pageDocument.body.style.setProperty('--screen-height', `${height}px`);
}
