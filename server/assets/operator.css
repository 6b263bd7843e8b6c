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
  gap: 0.25rem;
  min-width: 0;
}
.stack,
.desk,
.columns {
  gap: 0.75rem;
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
  top: 0.625rem;
  right: 1rem;
  flex-direction: row;
  align-items: center;
}
.leave span {
  display: none;
}

nav {
  display: flex;
  flex-wrap: wrap;
  padding: 0.25rem;
  border-radius: 0.75rem;
  background: var(--well);
}
nav a {
  display: flex;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  min-height: 44px;
  padding: 0 0.5rem;
  border-radius: 8px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
nav a:hover {
  color: var(--ink);
}
nav a[aria-current='true'] {
  background: var(--card);
  color: var(--ink);
}
.count {
  min-width: 1.25rem;
  padding: 0 0.375rem;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75rem;
  line-height: 1.25rem;
  text-align: center;
}

a.card {
  gap: 0.5rem;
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
.spread {
  justify-content: space-between;
}
.plain {
  --tone: var(--muted);
  --tint: var(--well);
}
.entry + .entry {
  padding-top: 0.75rem;
  border-top: 1px solid var(--line);
}
blockquote {
  padding: 0.625rem 0.75rem;
  border-radius: 10px;
  background: var(--tint, var(--page));
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 0.75rem;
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
  padding: 0.625rem 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
details:not([open]) {
  margin-block: -0.375rem;
}
textarea {
  resize: vertical;
}
.buttons button {
  flex: 1 1 auto;
}
.search {
  flex-direction: row;
  align-items: end;
}
.search .field {
  flex: 1;
}
.measure {
  display: flex;
  gap: 0.75rem;
  min-height: 44px;
  cursor: pointer;
}
.measure input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--accent);
}
.measure small {
  display: block;
  font-weight: 400;
}

@media (min-width: 48rem) {
  .desk {
    grid-template-columns: 13rem 1fr;
    gap: 1.5rem;
  }
  .leave span {
    display: inline;
  }
  nav {
    position: sticky;
    top: 1rem;
    flex-direction: column;
  }
  nav a {
    justify-content: space-between;
    padding: 0 0.75rem;
  }
}
@media (min-width: 64rem) {
  .columns {
    grid-template-columns: 2fr 3fr;
  }
}
