/* pageStylesheet.ts declares the colour variables. */
@font-face {
  font-family: Riwaq;
  font-weight: 500;
  src: url('/fonts/Figtree-Medium.woff2');
  font-display: swap;
}
@font-face {
  font-family: Riwaq;
  font-weight: 700;
  src: url('/fonts/Figtree-Bold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Riwaq;
  font-weight: 500;
  src: url('/fonts/IBMPlexSansArabic-Medium.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}
@font-face {
  font-family: Riwaq;
  font-weight: 700;
  src: url('/fonts/IBMPlexSansArabic-Bold.woff2');
  font-display: swap;
  unicode-range: U+600-8FF;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    500 1rem/1.45 Riwaq,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  color: var(--text);
  background: var(--background);
}
h1 {
  font-size: 1.65rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.1rem;
}
a {
  color: var(--primary);
}
small,
thead th,
.notes {
  font-size: 0.82rem;
  font-weight: 500;
  color: var(--secondary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[aria-current='true'] {
  color: var(--primary);
  background: var(--primaryTint);
}

.hero {
  position: relative;
  min-height: 260px;
  overflow: hidden;
  color: var(--onSky);
}
.skyline {
  position: absolute;
  bottom: 14px;
  width: 100%;
  height: 104px;
  color: var(--skyline);
}
[dir='rtl'] .skyline {
  transform: scaleX(-1);
}
.hero-text,
main,
footer {
  position: relative;
  max-width: 1160px;
  margin: auto;
  padding: 0 16px;
}
.hero-text {
  padding-block: 24px 56px;
}
.countdown-label {
  margin-top: 18px;
  font-weight: 700;
  color: var(--gold);
}
.countdown {
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.1;
}

main,
.profile,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
}
main {
  margin-top: -16px;
}
footer {
  padding-block: 16px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.profile,
.month,
footer {
  content-visibility: auto;
}
.profile,
.month {
  contain-intrinsic-height: auto 1200px;
}
.card-header,
.sessions,
.actions,
.links,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.card-header h2,
.sessions b,
.brand {
  margin-inline-end: auto;
}
.links {
  gap: 0 20px;
}
.error {
  justify-items: center;
  padding-block: 40px;
  text-align: center;
}

.button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 700;
  text-decoration: none;
}
.button {
  flex: auto;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: var(--text);
  background: var(--surface);
}
.button.primary {
  border: 0;
  color: var(--onPrimary);
  background: var(--primary);
}
.button:hover {
  filter: brightness(0.95);
}
.text-button:hover,
.event:hover bdi {
  text-decoration: underline;
}
.brand {
  color: var(--text);
}
.next-month::after {
  content: '›';
}
.current-month::before {
  content: '‹';
}
.label {
  padding: 3px 10px;
  border-radius: 14px;
  font-size: 0.85rem;
  font-weight: 700;
  color: var(--primary);
  background: var(--primaryTint);
}
.entered {
  color: var(--success);
  background: var(--successTint);
}
.calculated {
  color: var(--warning);
  background: var(--warningTint);
}
.notice {
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 0.88rem;
  color: var(--info);
  background: var(--infoTint);
}

table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  overflow-wrap: normal;
}
tr > :first-child {
  border-start-start-radius: 12px;
  border-end-start-radius: 12px;
  text-align: start;
}
tr > :last-child {
  border-start-end-radius: 12px;
  border-end-end-radius: 12px;
}
.today table {
  font-size: 1.1rem;
  text-align: end;
}
.today tr > * {
  padding: 10px 12px;
}
.today thead tr > * {
  padding-block: 0 4px;
}
.sessions {
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.month table {
  width: calc(100% + 20px);
  margin-inline: -10px;
  font-size: 0.82rem;
  text-align: center;
}
.month thead th {
  position: sticky;
  top: 0;
  border-radius: 0;
  font-size: 0.9em;
  background: var(--surface);
}
.month tr > * {
  padding: 6px 0;
}
.month tr > :first-child {
  padding-inline-start: 10px;
}
.month td b,
.month th small {
  display: block;
}
.month .friday {
  background: var(--muted);
}
.month [aria-current='true'],
.month [aria-current='true'] small {
  color: var(--onPrimary);
  background: var(--primary);
}

.event {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.event b {
  display: block;
  font-size: 1rem;
}
.date-tile {
  flex: 0 0 50px;
  padding: 5px 0;
  border-radius: 12px;
  font-size: 0.75rem;
  text-align: center;
  color: var(--primary);
  background: var(--primaryTint);
}
.chips {
  padding: 0;
  list-style: none;
}
.chips li {
  padding: 6px 14px;
  border-radius: 18px;
  font-size: 0.9rem;
  background: var(--muted);
}
.article > * + * {
  margin-top: 10px;
}
.article :is(h1, h2, h3) {
  font-size: 1rem;
}
.article pre {
  white-space: pre-wrap;
}

@media (min-width: 720px) {
  .month table {
    font-size: 0.9rem;
    table-layout: auto;
  }
  .month td b,
  .month th small {
    display: inline-block;
    margin-inline-start: 3px;
  }
}

@media (min-width: 1060px) {
  h1 {
    max-width: 60%;
    font-size: 2.4rem;
  }
  .hero {
    min-height: 340px;
  }
  .hero-text {
    padding-block: 40px 100px;
  }
  .skyline {
    height: 270px;
  }
  .countdown {
    font-size: 4.2rem;
  }
  .card {
    padding: 22px;
  }
  .mosque {
    grid-template: auto 1fr / minmax(0, 1fr) 380px;
  }
  .mosque .profile {
    grid-row: span 2;
  }
  .school .profile {
    grid-template-columns: 1fr 1fr;
  }
  .school .card:last-child:nth-child(odd) {
    grid-column: span 2;
  }
}

.embed body {
  display: grid;
  grid-template: minmax(min-content, 1fr) auto / minmax(0, 1fr);
  min-height: 100vh;
  background: var(--surface);
}
.embed h1 {
  font-size: 1.25rem;
}
.embed .hero {
  min-height: 0;
}
.embed .hero-text {
  padding-block: 14px 34px;
}
.embed .skyline {
  bottom: 0;
  height: 108px;
}
.embed .countdown {
  font-size: 2.2rem;
}
.embed main {
  gap: 0;
  width: 100%;
  margin-top: 0;
  padding: 0;
}
.embed .card {
  gap: 8px;
  padding: 12px 12px 0;
  border: 0;
}
.embed tbody tr > * {
  padding-block: 5px;
}
