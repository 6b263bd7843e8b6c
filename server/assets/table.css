.poster {
  overflow: hidden;
  border-radius: 0.75rem;
  background: var(--system);
  color: white;
}
.scene {
  position: relative;
  display: grid;
  place-items: center;
  height: clamp(8rem, 30vw, 12rem);
  background: radial-gradient(
    circle,
    #ffffff38 0 4.5rem,
    #ffffff28 0 7rem,
    #ffffff1a 0 10rem,
    #ffffff0d 0 14rem,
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
  padding: 0.25rem 1rem 1rem;
  background: #00000080;
  font-size: 0.875rem;
}
.names h1 {
  margin-block: 0.125rem 0.25rem;
}

dl > div {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.5rem;
  padding-block: 0.625rem;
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
  line-height: 1.75;
}

.hint {
  padding-inline: 1rem;
  text-align: center;
}
.floating {
  position: sticky;
  bottom: 1rem;
  min-height: 3.5rem;
  border-radius: 1rem;
}

.empty {
  align-items: center;
}
.empty .logo {
  width: 4rem;
  height: 4rem;
  color: var(--accent);
}
