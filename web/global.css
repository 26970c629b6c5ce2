@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}
#root {
  display: flex;
}

/* The first paint. The app covers it, and replaces the colour scheme with the user's setting. */
html {
  color-scheme: light dark;
}
#splash {
  position: fixed;
  z-index: -1;
  inset: 0;
  margin: auto;
}

/* As on a phone, each paragraph of a text takes the direction of its own first letter. */
[dir='auto'] {
  unicode-bidi: plaintext;
}

/* A right-aligned date would touch the browser's calendar icon. */
[dir='rtl'] input[type='date']::-webkit-calendar-picker-indicator {
  margin-left: 8px;
}

/* The inner ring keeps the focus visible on the sky, which is close to --focus-color. */
:focus-visible {
  outline: 2px solid var(--focus-color);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px Canvas;
}

/* A text field's frame shows its focus, and main takes focus only to be the start of the tab order. */
main:focus-visible,
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}

/* An empty field with dir="auto" is left to right, which would misplace a placeholder's punctuation. */
:placeholder-shown {
  direction: inherit;
}

/* Navigators hide an inactive screen with display: none, where FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only placed behind the active one, where its controls would still take focus. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-modal='true'] {
    animation: fade-in 150ms ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
