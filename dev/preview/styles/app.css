/* Makes the app's document look and behave like an Android window. */
@import './base.css';

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

* {
  font-family: Roboto, sans-serif !important;
  scrollbar-width: none;
  user-select: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
  user-select: text;
}

/* An Android multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--navigation-bar-height) !important;
}

/* A FlashList inside `display: none` measures every row as 0 and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
