:root {
  color-scheme: light dark;
  --page: light-dark(#dde2ee, #05070f);
  --surface: light-dark(#ffffff, #151b30);
  --field: light-dark(#eceff5, #222942);
  --text: light-dark(#101528, #f1f3fa);
  --secondary-text: light-dark(#566078, #a0a9c2);
  --primary: light-dark(#2443c4, #93a7ff);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px/18px 'PlusJakartaSans-Medium';
}

#root {
  display: flex;
  height: 100vh;
}

main {
  position: relative;
  flex: 1;
  overflow: hidden;
}

iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 0;
  border-radius: 14px;
  background: var(--surface);
  box-shadow:
    0 0 0 9px #1b2033,
    0 24px 60px rgb(16 21 40 / 30%);
}

iframe[data-device='phone'] {
  border-radius: 44px;
}

aside {
  width: 300px;
  padding: 20px;
  overflow-y: auto;
  background: var(--surface);
}

h1 {
  margin: 0;
  font: 20px/26px 'SpaceGrotesk-Bold';
}

h2 {
  margin: 20px 0 8px;
  color: var(--secondary-text);
  font: 12px/16px 'PlusJakartaSans-Bold';
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

input {
  accent-color: var(--primary);
}

code,
output {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--field);
  font: 12px/18px monospace;
  overflow-wrap: anywhere;
  user-select: all;
}

button {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--surface);
}

.segmented-control {
  display: flex;
  gap: 2px;
  margin-bottom: 4px;
  padding: 2px;
  border-radius: 10px;
  background: var(--field);
}

.segmented-control button {
  flex: 1;
}

select,
input[type='file'] {
  width: 180px;
  font: inherit;
}

.notification {
  margin-top: 6px;
}

.notification button:first-child {
  flex: 1;
  text-align: left;
}

.notification strong {
  display: block;
}
