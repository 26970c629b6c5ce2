@import '../fonts.css';

/* Every size is in rem, so the root size scales the design to any screen. */
html {
  font-size: min(1vw, 1.78vh);
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  font-weight: normal;
}
body {
  overflow: hidden;
  font:
    1.85rem/1.3 Figtree-Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;
  color: var(--text);
  background: black;
}
h2,
b,
.countdown-label {
  font-family: Figtree-Bold, sans-serif;
}
h1,
.clock,
.countdown,
.tile-time {
  font-family: Figtree-ExtraBold, sans-serif;
}
main {
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: var(--background);
}
.icon {
  font: 2.6rem/1 MaterialDesignIcons;
  color: var(--gold);
}

header {
  position: relative;
  z-index: 0;
  display: grid;
  flex: 1;
  grid-template: auto 1fr / minmax(0, 1fr) auto;
  column-gap: 3rem;
  padding: 2.8rem 4rem 7.5rem;
  overflow: hidden;
}
.skyline {
  position: absolute;
  z-index: -1;
  inset: 0;
  background: right bottom -2.9rem / auto 32rem no-repeat;
}
[dir='rtl'] .skyline {
  transform: scaleX(-1);
}
header h1,
.notice {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}
/* Arabic letters and their dots descend further, and the clamp would cut them off. */
[dir='rtl'] header h1,
.notice {
  line-height: 1.6;
}
h1 {
  font-size: 3rem;
}
.clock {
  font-size: 4.8rem;
  line-height: 1;
}
.next-call {
  grid-column: span 2;
  align-self: center;
}
.countdown-label {
  font-size: 2.6rem;
  color: var(--gold);
}
.countdown {
  font-size: 10rem;
  line-height: 1;
  letter-spacing: -0.02em;
}

.tiles {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 1.2rem;
  padding: 0.8rem 4rem 0;
  list-style: none;
}
.tiles li {
  padding: 1.7rem 0.6rem;
  border: 1px solid var(--border);
  border-radius: 1.8rem;
  text-align: center;
  background: var(--surface);
}
.tiles [aria-current='true'] {
  color: var(--onPrimary);
  background: var(--primary);
}
h2 {
  font-size: 2rem;
}
.tile-time {
  font-size: 4rem;
}
.tile-detail {
  font-size: 1.75rem;
}

footer {
  display: flex;
  align-items: center;
  gap: 1.2rem;
  height: 7.4rem;
  padding: 0 4rem;
}
.notice {
  flex: 1;
}
.footnotes {
  margin-inline-start: auto;
  text-align: end;
  color: var(--secondary);
}
small {
  display: block;
  font-size: 0.65em;
}

.message-screen {
  align-items: center;
  justify-content: center;
  gap: 1.6rem;
  padding: 6rem;
  font-size: 2.8rem;
  text-align: center;
}
.message-screen img {
  width: 10rem;
}
.message-screen .icon {
  font-size: 14rem;
}
.message-screen h1 {
  font-size: 6rem;
}
.message-screen .countdown-label {
  font-size: 4rem;
}
.message-screen.praying {
  opacity: 0.3;
}

/* It is offered at start-up, and afterwards only under the pointer or with focus. */
.full-screen-button {
  position: fixed;
  top: 0.8rem;
  left: 50%;
  min-height: 44px;
  padding: 0.5rem 1.6rem;
  border: 0;
  border-radius: 3rem;
  font: inherit;
  font-size: 0.7em;
  color: var(--text);
  background: var(--surface);
  cursor: pointer;
  transform: translateX(-50%);
  animation: fade 1s 10s reverse forwards;
}
.full-screen-button:hover,
.full-screen-button:focus-visible {
  animation: none;
}
:fullscreen {
  cursor: none;
}
:fullscreen .full-screen-button {
  display: none;
}

@keyframes fade {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .notice {
    animation: fade 0.6s;
  }
  .message-screen {
    transition: opacity 4s;
  }
}

@media (orientation: portrait) {
  html {
    font-size: min(1.78vw, 1vh);
  }
  header {
    padding-top: 4rem;
  }
  .skyline {
    background-size: auto 20rem;
    background-position: right bottom -1.8rem;
  }
  .countdown {
    font-size: 8.6rem;
  }
  .next-call {
    align-self: start;
    margin-top: 2.4rem;
  }
  .tiles {
    grid-auto-flow: row;
    gap: 0.9rem;
  }
  .tiles li {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    gap: 1rem;
    padding: 0.8rem 2.2rem;
  }
  h2 {
    font-size: 2.8rem;
    text-align: start;
  }
  .tile-detail {
    font-size: 2.1rem;
    text-align: end;
  }
  footer {
    height: 10rem;
  }
  .notice {
    -webkit-line-clamp: 3;
  }
}
