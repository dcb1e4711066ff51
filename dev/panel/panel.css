@import '../browser/fonts.css';

:root {
  --background: #e9ecf1;
  --surface: #ffffff;
  --border: #d1d5db;
  --control: #f2f3f7;
  --text: #1a1a2e;
  --text-secondary: #565d6b;
  --primary: #111827;
  --accent: #b20000;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.4 NotoSans-Regular,
    sans-serif;
}

#root {
  display: grid;
  grid-template: 100dvh / minmax(0, 1fr) 340px;
}

.device-area {
  position: relative;
  padding: 16px;
  overflow: clip;
}

.device-frame {
  position: absolute;
  top: 50%;
  left: 50%;
  border: solid var(--primary);
  border-radius: 38px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(17 24 39 / 20%);
}

.panel {
  padding: 16px 20px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  background: var(--surface);
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 18px/1.6 NotoSans-Bold;
}

h2 {
  font: 13px/1.6 NotoSans-Bold;
}

header {
  padding-bottom: 12px;
}

p,
a,
kbd {
  color: var(--text-secondary);
}

kbd {
  margin-left: 4px;
  font: 11px NotoSansMono-Regular;
}

[role='alert'] {
  color: var(--accent);
  overflow-wrap: anywhere;
}

section {
  display: grid;
  gap: 6px;
  padding: 10px 0 14px;
  border-top: 1px solid var(--background);
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

select,
[type='number'] {
  box-sizing: border-box;
  width: 190px;
  height: 30px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input:invalid {
  border-color: var(--accent);
  outline-color: var(--accent);
}

[role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8px, transparent 9px) left / 22px 22px
    no-repeat #8b929e;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.button-row {
  display: flex;
  gap: 8px;
}

button {
  flex: auto;
  height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: 13px NotoSans-Medium;
  cursor: pointer;
}

button.primary {
  background: var(--primary);
  color: var(--surface);
}

button:hover {
  filter: brightness(0.96);
}

button:active,
button:disabled {
  opacity: 0.6;
}

@media (width < 720px) {
  #root {
    grid-template: 100dvh auto / 100%;
  }
}
