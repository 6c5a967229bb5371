html {
  height: 100%;
  overflow: hidden;
}

/* A stack screen that matches the body's size would scroll the document instead of its own list. */
body {
  display: contents;
}

html,
#root {
  display: flex;
  flex-direction: column;
}

#root {
  flex: 1;
  min-height: 0;
  overflow: clip;
}

/* A phone keeps a detached screen's layout. Without one, a scrolled list comes back blank. */
#root [style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;

  &,
  * {
    visibility: hidden !important;
  }
}

/* A phone's scroll indicators take no space, and its text fields have no browser focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores a switch's thumbColor while it is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

option {
  background-color: Canvas;
}

.notice {
  background: #0b1120;
  color: #cbd5e1;
  font:
    10px/16px 'Inter-Regular',
    sans-serif;
  text-align: center;
}

.in-frame .notice {
  display: none;
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 80px;
  background:
    repeating-linear-gradient(transparent 0 3px, rgb(0 0 0 / 18%) 3px 4px),
    radial-gradient(circle at 60% 45%, #1e3a8a, #0b1120 70%);
  color: #cbd5e1;
  font:
    16px/1.6 'Inter-Regular',
    sans-serif;
}

.stage section {
  width: 320px;
}

.stage h1 {
  margin: 0;
  color: #fff;
  font:
    34px/1.2 'SpaceMono-Bold',
    monospace;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #020617;
  border-radius: 30px;
  background: #fff;
  box-shadow:
    0 0 0 2px #475569,
    0 30px 80px rgb(0 0 0 / 55%);
}

.map-label {
  color: var(--map-label);
  font:
    500 11px/14px 'Inter-Medium',
    sans-serif;
  text-align: center;
  text-shadow: 0 0 3px var(--map-land);
}
