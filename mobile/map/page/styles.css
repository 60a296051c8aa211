/* main.ts sets the colour variables from the app's theme. */
@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

#map {
  position: fixed;
  inset: 0;
  background: var(--page);
  font:
    600 11px/16px Inter,
    sans-serif;
  outline: none;
  user-select: none;
  -webkit-touch-callout: none;
  --area: var(--accent);
}

#map.invalid {
  --area: var(--danger);
}

.area {
  fill: var(--area);
  stroke: var(--area);
}

.guide {
  stroke: var(--area);
}

.handle,
.anchor {
  display: flex;
  align-items: center;
  justify-content: center;
}

.handle::after,
.dot::after {
  content: '';
  flex: none;
  box-sizing: border-box;
  width: var(--size);
  height: var(--size);
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

.handle.vertex::after,
.handle.radius::after {
  --size: 22px;
  background: var(--surface);
  border: 3px solid var(--area);
}

.handle.selected::after {
  --size: 28px;
  background: var(--area);
  border-color: var(--surface);
}

.handle.center::after {
  --size: 16px;
  background: var(--area);
  border: 3px solid var(--surface);
}

.handle.midpoint::after {
  --size: 16px;
  content: '+';
  background: var(--surface);
  color: var(--area);
  font-size: 14px;
  line-height: 14px;
  text-align: center;
}

.handle:active::after {
  transform: scale(1.3);
}

.dot::after {
  --size: 16px;
  background: var(--navy);
  border: 3px solid var(--surface);
}

.dot.inspected::after {
  background: var(--surface);
  border: 5px solid var(--text);
}

.length {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
  color: var(--area);
  white-space: nowrap;
}

.scale-bar {
  position: absolute;
  z-index: 800;
  bottom: calc(var(--inset-bottom, 0px) + 8px);
  left: 14px;
  box-sizing: border-box;
  height: 6px;
  border: 1.5px solid var(--text);
  border-top: 0;
  color: var(--text);
  line-height: 0;
  text-align: center;
  pointer-events: none;
}

.scale-bar span {
  position: relative;
  top: -6px;
  padding: 0 3px;
  border-radius: 4px;
  background: var(--surface);
  opacity: 0.85;
}

.relief {
  mix-blend-mode: multiply;
}
