export const settings = {
  title: 'Settings',
  theme: {title: 'Theme', system: 'System', light: 'Light', dark: 'Dark'},
  codes: 'Codes',
  clipboardAutoClear: {
    title: 'Clear copied codes',
    detail: 'Empties the clipboard after 60 seconds',
    note: 'While you’re in another app, Textward can’t see the clipboard, so this may also erase something you copied after the code.',
  },
} as const;
