export const settings = {
  title: 'Settings',
  theme: {title: 'Theme', system: 'System', light: 'Light', dark: 'Dark'},
  codes: 'Codes',
  clipboardAutoClear: {
    title: 'Clear copied codes',
    detail: '60 seconds after you copy one',
    note: 'While you’re in another app, Textward can’t see the clipboard, so this may also erase something you copied after the code.',
  },
} as const;
