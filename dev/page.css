@font-face {
  font-family: Montserrat-Medium;
  src: url('../assets/fonts/Montserrat-Medium.ttf');
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../assets/fonts/Montserrat-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#dde4ec, #070b11);
  --page: light-dark(#f7fafc, #0f1620);
  --card: light-dark(#fff, #1a2432);
  --text: light-dark(#1a202c, #edf2f7);
  --muted: light-dark(#5f6b7c, #a6b2c3);
  --brand: light-dark(#2b6cb0, #8fbff0);
  --tint: light-dark(#eaf2fb, #1c3149);
}

body {
  margin: 0;
  background: var(--page);
}

.desk {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
}

.desk.wide {
  grid-template: minmax(0, 844px) / 390px 300px;
  place-content: center;
  gap: 32px;
  box-sizing: border-box;
  padding: 16px;
  background: var(--desk);
}

#app {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: var(--page);
}

.wide #app {
  border-radius: 24px;
  box-shadow:
    0 0 0 1px #8692a655,
    0 12px 40px #0f162033;
}

/* The navigator takes covered screens out of the layout, where a list mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Other tabs lie behind the open one, where a test would count them as visible. */
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

#announcements {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.date-picker {
  position: relative;
  border-radius: 6px;
}

.date-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: solid transparent;
  border-width: 10px 4px;
  padding: 0 11px;
  outline: none;
  background: var(--card) padding-box;
  color: var(--text);
  font: 16px Montserrat-Medium;
  opacity: 0;
  cursor: pointer;
}

.date-picker input.typing {
  opacity: 1;
}

.date-picker:has(:focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

/* Everything around the app: the panel, and windows that a phone's system would draw. */
.system {
  box-sizing: border-box;
  border: 0;
  border-radius: 15px;
  padding: 20px;
  background: var(--card);
  color: var(--text);
  font:
    14px/1.45 Montserrat-Medium,
    sans-serif;
  overflow-wrap: anywhere;

  :is(h1, h2, h3, p) {
    margin: 0;
  }

  :is(h1, h2) {
    font: 18px Montserrat-Bold;
  }

  button {
    min-height: 44px;
    border: 1px solid var(--brand);
    border-radius: 10px;
    padding: 8px 15px;
    background: none;
    color: var(--brand);
    font: 14px Montserrat-Bold;
    cursor: pointer;
  }

  button:hover {
    background: var(--tint);
  }
}

.elsewhere {
  display: grid;
  gap: 10px;
  width: min(420px, 100% - 30px);
  margin: 30dvh auto 0;
}

dialog.system[open] {
  display: flex;
  flex-direction: column;
  gap: 15px;
  width: 420px;

  &:has(pre, iframe) {
    width: 760px;
  }

  &::backdrop {
    background: #0f162099;
  }

  form {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    gap: 10px;
  }

  pre {
    margin: 0;
    border-radius: 6px;
    padding: 10px;
    overflow: auto;
    background: var(--page);
    font-size: 12px;
    white-space: pre-wrap;
  }

  iframe {
    height: 60dvh;
    min-height: 0;
    border: 1px solid var(--muted);
    background: #fff;
  }
}
