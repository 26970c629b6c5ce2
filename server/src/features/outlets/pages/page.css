/* Completes firstPaint.css. pageStylesheets.ts declares the colour variables. */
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

body {
  font-family: Riwaq, Arial, sans-serif;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
}
h2,
.today table {
  font-size: 1.1rem;
  line-height: 1.45rem;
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

.hero {
  position: relative;
}
.hero::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--skyline) right bottom / auto 132px no-repeat;
}
[dir='rtl'] .hero::before {
  transform: scaleX(-1);
}
.countdown-label {
  font-weight: 700;
}

footer {
  padding-bottom: 16px;
}
.card {
  box-shadow: inset 0 0 0 1px var(--border);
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
.sessions b,
.brand {
  margin-inline-end: auto;
}
.links {
  gap: 0 20px;
}
.error {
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
  overflow-wrap: normal;
}
tr > :first-child {
  border-start-start-radius: 12px;
  border-end-start-radius: 12px;
}
tr > :last-child {
  border-start-end-radius: 12px;
  border-end-end-radius: 12px;
}
.sessions {
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.month table {
  width: calc(100% + 20px);
  margin-inline: -10px;
  font-size: min(0.82rem, 3.6vw);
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
/* Arabic weekday names have no short form. */
[dir='rtl'] .month thead th:first-child {
  width: 17%;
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
  .hero::before {
    background-size: auto 330px;
  }
  .mosque .profile {
    grid-row: span 2;
  }
  .school .profile {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 14px;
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
  padding-block: 14px 40px;
}
.embed .countdown-label {
  margin-top: 8px;
}
.embed .countdown {
  font-size: 2.2rem;
}
.embed main {
  display: grid;
  width: 100%;
  margin-top: 0;
  padding: 0;
}
.embed .card {
  margin: 0;
  padding: 12px 12px 0;
  box-shadow: none;
}
.embed .card > * + * {
  margin-top: 8px;
}
.embed tbody tr > * {
  padding-block: 5px;
}
