/*
 * Inlined, and enough to draw the header and today's times. Each font size or weight in use adds
 * to the first layout, so everything that can wait is in page.css.
 */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    1rem/1.45 Arial,
    sans-serif;
  overflow-wrap: break-word;
  color: var(--text);
  background: var(--background);
}
h1 {
  font-size: 1.65rem;
  line-height: 1.25;
}
h2 {
  font-size: 1rem;
}
[aria-current='true'] {
  color: var(--primary);
  background: var(--primaryTint);
}

.hero {
  min-height: 260px;
  color: var(--onSky);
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
  color: var(--gold);
}
.countdown {
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.1;
}

main {
  margin-top: -16px;
}
.card {
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.card > * + * {
  margin-top: 14px;
}
.card-header {
  display: flex;
  justify-content: space-between;
}
table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
  text-align: end;
}
th:first-child {
  text-align: start;
}
th,
td {
  padding: 10px 12px;
}
thead th {
  padding-block: 0 4px;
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
  .countdown {
    font-size: 4.2rem;
  }
  .card {
    padding: 22px;
  }
  .mosque {
    display: grid;
    grid-template: auto 1fr / minmax(0, 1fr) 380px;
    column-gap: 14px;
  }
}
