.poster {
  overflow: hidden;
  border-radius: 12px;
  background: var(--system);
  color: white;
}
.scene {
  position: relative;
  display: grid;
  place-items: center;
  height: clamp(128px, 30vw, 192px);
  background: radial-gradient(
    circle,
    #ffffff38 0 72px,
    #ffffff28 0 112px,
    #ffffff1a 0 160px,
    #ffffff0d 0 224px,
    transparent 0
  );
}
.scene .logo {
  width: 100%;
  height: 72%;
}
/* Two ranges of mountains. */
.scene::before,
.scene::after {
  content: '';
  position: absolute;
  inset: 55% 0 -1px;
  background: var(--system);
}
.scene::before {
  filter: brightness(0.76);
  clip-path: polygon(
    0 34%,
    7% 8%,
    12% 30%,
    17% 18%,
    34% 70%,
    68% 70%,
    86% 14%,
    91% 30%,
    100% 0,
    100% 100%,
    0 100%
  );
}
.scene::after {
  filter: brightness(0.5);
  clip-path: polygon(
    0 66%,
    9% 50%,
    16% 68%,
    23% 60%,
    35% 84%,
    63% 86%,
    75% 72%,
    82% 78%,
    92% 52%,
    100% 68%,
    100% 100%,
    0 100%
  );
}
.names {
  padding: 4px 16px 16px;
  background: #00000080;
  font-size: 0.875rem;
}
.names h1 {
  margin-block: 2px 4px;
}

dl > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
  padding-block: 10px;
  border-bottom: 1px solid var(--line);
}
dl > :first-child {
  padding-top: 0;
}
dt {
  width: 3.75rem;
}
dd {
  flex: 1 1 10rem;
  min-width: 0;
}
ul {
  padding: 0;
  list-style: none;
}
li + li {
  margin-top: 0.25rem;
}

.hint {
  padding-inline: 16px;
  text-align: center;
}
.floating {
  position: sticky;
  bottom: 16px;
  min-height: 56px;
  border-radius: 16px;
  /* Keeps half lines of the page from showing under the button. */
  box-shadow: 0 36px 0 8px var(--page);
  font-size: min(1rem, 22px);
}
