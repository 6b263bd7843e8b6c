body {
  --page-width: 76rem;
  position: relative;
  overflow-wrap: anywhere;
}
hgroup,
.entry,
.stack {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.stack,
.desk,
.columns {
  gap: 12px;
}
.desk,
.columns {
  display: grid;
  align-items: start;
}
.door {
  width: min(100%, 26rem);
  margin: 8vh auto 0;
}
.leave {
  position: absolute;
  top: 10px;
  right: 16px;
  flex-direction: row;
  align-items: center;
}
.leave span {
  display: none;
}
.leave button {
  font-size: min(1rem, 20px);
}

nav {
  /* In one scrolling row, the edge would cut 128 down to 12. */
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(10rem, 100%), 1fr));
  padding: 4px;
  border-radius: 12px;
  background: var(--well);
}
nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 8px;
  color: var(--muted);
  /* Any larger, the longest tab and its count would not fit a phone. */
  font-size: min(0.875rem, 5.25vw);
  font-weight: 600;
  text-decoration: none;
}
nav a:hover {
  color: var(--ink);
}
nav a[aria-current='true'] {
  background: var(--raised);
  color: var(--ink);
}
.count {
  flex: none;
  min-width: 1.7em;
  padding: 0 6px;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.86em;
  line-height: 1.7;
  text-align: center;
}

a.card {
  gap: 8px;
  color: inherit;
  text-decoration: none;
}
a.card:hover h2 {
  color: var(--accent);
  text-decoration: underline;
}
a.card:active {
  opacity: 0.7;
}
.card > div > .row + p {
  margin-top: 4px;
}
.spread {
  justify-content: space-between;
}
.plain {
  --tone: var(--muted);
  --tint: var(--well);
}
.entry + .entry {
  padding-top: 12px;
  border-top: 1px solid var(--line);
}
blockquote {
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--tint, var(--page));
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 12px;
}
.figures dd {
  font:
    700 1.125rem/1.4 Sora,
    sans-serif;
}
.portrait {
  width: min(100%, 16rem);
  border-radius: 10px;
}

summary {
  min-height: 44px;
  padding: 10px 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
details:not([open]) {
  margin-block: -6px;
}
textarea {
  resize: vertical;
}
.buttons button {
  flex: 1 1 auto;
}
.search {
  flex-flow: row wrap;
  align-items: end;
}
.search .field {
  flex: 1 1 10rem;
}
.measure {
  display: flex;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}
.measure input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}
.measure small {
  display: block;
  font-weight: 400;
}

@media (min-width: 48rem) {
  .desk {
    grid-template-columns: 13rem 1fr;
    gap: 24px;
  }
  .leave span {
    display: inline;
  }
  nav {
    position: sticky;
    top: 16px;
  }
  nav a {
    padding: 0 12px;
  }
}
@media (min-width: 64rem) {
  .columns {
    grid-template-columns: 2fr 3fr;
  }
}
