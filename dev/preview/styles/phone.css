.phone {
  position: relative;
  flex: none;
  height: min(100%, var(--screen-height, 844px) + 20px);
  padding: 10px;
  border-radius: 46px;
  background: #101216;
  box-shadow:
    inset 0 0 0 2px #444a55,
    0 24px 60px -16px rgb(15 23 42 / 45%);
}

/* Power and volume keys. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  top: 20%;
  right: -3px;
  width: 3px;
  height: 7%;
  border-radius: 0 3px 3px 0;
  background: #444a55;
}

.phone::after {
  top: 31%;
  height: 13%;
}

.phone-screen {
  position: relative;
  width: var(--screen-width, 390px);
  height: 100%;
  overflow: hidden;
  border-radius: 36px;
  background: light-dark(#f8fafd, #0f172a);
  isolation: isolate;
  user-select: none;
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* `difference` inverts the bars against whatever the app draws beneath them. */
.status-bar,
.gesture-bar {
  position: absolute;
  color: #e8f0ff;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 2px 24px 0;
  font-weight: 500;
}

.status-bar-spacer {
  flex: 1;
}

.status-bar button {
  display: none;
  width: 44px;
  height: 100%;
}

.gesture-bar {
  bottom: 8px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: currentcolor;
  pointer-events: none;
}

.system-overlay {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  text-align: center;
}

.scrim {
  background: rgb(0 0 0 / 55%);
}

.system-dialog {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 14px;
  width: 100%;
  max-width: 340px;
  padding: 24px;
  border-radius: 28px;
  background: light-dark(#f1f3fa, #262b35);
}

.system-dialog > svg {
  color: var(--primary);
}

.system-dialog h2 {
  font-size: 19px;
  font-weight: 500;
  line-height: 1.3;
}

.system-dialog p {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

.system-dialog-actions {
  display: grid;
  gap: 4px;
  width: 100%;
  margin-top: 6px;
  overflow: hidden;
  border-radius: 14px;
}

.system-dialog-actions button {
  height: 52px;
  border-radius: 4px;
  outline-offset: -4px;
  background: light-dark(#d5e3ff, #a9c7ff);
  color: #0a1f44;
}

.system-dialog-actions button:hover {
  filter: brightness(0.96);
}

.system-toast {
  position: absolute;
  bottom: 96px;
  left: 50%;
  width: max-content;
  max-width: 85%;
  padding: 12px 20px;
  border-radius: 24px;
  background: light-dark(#2f3238, #e3e6ec);
  color: light-dark(#ffffff, #1b1d21);
  translate: -50%;
  pointer-events: none;
}

.home-screen {
  justify-content: space-between;
  padding: 120px 24px 96px;
  background: linear-gradient(160deg, #10224d, #1b3f8f 55%, #0b1530);
  color: #ffffff;
}

.home-screen strong {
  display: block;
  font-size: 72px;
  font-weight: 400;
  line-height: 1.1;
}

.home-screen button {
  flex-direction: column;
}

.launcher-icon {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: #ffffff;
  color: #0567db;
}

@media (width < 800px) {
  .phone,
  .phone-screen {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }

  .phone::before,
  .phone::after {
    content: none;
  }

  .status-bar button {
    display: inline-flex;
  }
}
