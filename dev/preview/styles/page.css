@import './base.css';
@import './phone.css';
@import './panel.css';

:root {
  --page: light-dark(#e9edf4, #080d1a);
  --surface: light-dark(#ffffff, #161f31);
  --surface-variant: light-dark(#f0f3f9, #222e45);
  --border: light-dark(#d6dbe4, #2f3d55);
  --text: light-dark(#202124, #f8fafc);
  --text-secondary: light-dark(#5a5f66, #a3b1c5);
  --primary: light-dark(#0567db, #38bdf8);
  --on-primary: light-dark(#ffffff, #0f172a);
  --danger: light-dark(#c5221a, #ff7d78);
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
  padding: 0;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  font-weight: 500;
  cursor: pointer;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

@media (width < 800px) {
  body {
    gap: 0;
    padding: 0;
  }
}
