.map {
  --land-0: #e9efe4;
  --land-1: #e1ebdd;
  --land-2: #f0f0e7;
  --land-3: #e6ece8;
  --border: #ffffff;
  position: relative;
  flex: 1;
  height: 100%;
  overflow: clip;
  background: var(--land-0);
  font: 12px Inter-Medium;
  user-select: none;

  @media (prefers-color-scheme: dark) {
    --land-0: #182223;
    --land-1: #172523;
    --land-2: #1d2628;
    --land-3: #151e20;
    --border: #303d40;
  }
}

.map-surface {
  position: absolute;
  inset: 0;
  cursor: grab;
  touch-action: none;
}

.map-land {
  stroke: var(--border);
  stroke-width: 2;
  stroke-linejoin: round;
}

.map-town {
  fill: var(--muted);
  stroke: var(--land-0);
  stroke-width: 3;
  stroke-linejoin: round;
  paint-order: stroke;
  text-anchor: middle;
}

.map-circle {
  fill: var(--accent);
  fill-opacity: 0.1;
  stroke: var(--accent);
  stroke-width: 1.5;
}

.map-pin {
  position: absolute;
  width: 44px;
  height: 44px;
  translate: -50% -100%;
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 35%));
}

.map-controls {
  position: absolute;
  left: 0;
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin: 12px;
  color: var(--ink);
  pointer-events: none;

  button {
    width: 44px;
    height: 44px;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--card);
    font-size: 22px;
    pointer-events: auto;
  }
}

.map-scale {
  padding: 0 4px;
  border: solid var(--muted);
  border-width: 0 0 2px;
  white-space: nowrap;

  &::after {
    content: attr(data-length);
  }
}

.map-controls button::after {
  content: attr(data-sign);
}
