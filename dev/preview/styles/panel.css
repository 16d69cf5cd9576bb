#panel {
  display: flex;
  flex: 0 1 720px;
  min-width: 0;
  max-height: 100vh;
}

.panel {
  flex: 1;
  padding-block: 18px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel-header {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  margin-bottom: 12px;
}

.panel-header h1 {
  font-size: 22px;
  font-weight: 800;
}

.panel-header .icon-button {
  display: none;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

.panel-column,
.section,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.section {
  gap: 10px;
  padding: 14px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.section h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.stack {
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.inline-form {
  display: flex;
  align-items: flex-end;
  gap: 6px;
}

.hint {
  color: var(--text-secondary);
  font-size: 13px;
}

.value {
  font-size: 16px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.button {
  flex: none;
  height: 34px;
  padding: 0 12px;
  border-radius: 10px;
  background: var(--surface-variant);
  font-size: 13px;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  scale: 0.97;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.samples .button {
  height: 28px;
  padding: 0 10px;
  border-radius: 14px;
  font-size: 12px;
}

.button.danger {
  color: var(--danger);
}

.icon-button {
  flex: none;
  width: 28px;
  height: 28px;
  border-radius: 50%;
}

.field {
  display: grid;
  flex: 1;
  gap: 3px;
  min-width: 0;
}

.field label {
  color: var(--text-secondary);
  font-size: 12px;
}

.field :is(input, textarea, select) {
  width: 100%;
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  resize: none;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  cursor: pointer;
}

.switch input {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, var(--surface) 7px, transparent 8px)
    left / 20px no-repeat light-dark(#8b919a, #637389);
  transition: background 0.15s;
  appearance: none;
  cursor: inherit;
}

.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}

.notification {
  position: relative;
  padding: 12px 14px;
  border-radius: 18px;
  background: var(--surface-variant);
}

.notification > .icon-button {
  position: absolute;
  top: 6px;
  right: 6px;
}

.notification-content {
  display: grid;
  justify-content: stretch;
  gap: 2px;
  width: 100%;
  font-weight: 400;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification-title {
  padding-right: 24px;
}

.notification-line {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.notification-actions {
  margin-bottom: -8px;
  gap: 0 20px;
  color: var(--primary);
}

.notification-actions button {
  height: 36px;
}

.notification .inline-form {
  margin-top: 8px;
}

@media (width < 800px) {
  #panel {
    display: contents;
  }

  .panel {
    position: fixed;
    inset: 0;
    padding: 16px;
    background: var(--page);
  }

  .panel:not([data-open='true']) {
    display: none;
  }

  .panel-header .icon-button {
    display: inline-flex;
    width: 44px;
    height: 44px;
  }
}
