.saleta-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
  background:
    radial-gradient(var(--line) 1.5px, transparent 2px) 0 0 / 20px 20px,
    var(--page);
}
.saleta-map .leaflet-marker-icon {
  display: flex;
  align-items: center;
  justify-content: center;
  white-space: nowrap;
}
.saleta-map .price span {
  padding: 5px 10px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--card);
  color: var(--ink);
  font-size: 14px;
  font-weight: 600;
  box-shadow: 0 2px 6px rgb(15 23 42 / 20%);
}
.saleta-map .price.selected span {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--white);
}
.saleta-map .pin span {
  width: 30px;
  height: 30px;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(var(--white) 5px, var(--brand) 6px);
  transform: rotate(-45deg);
}
.saleta-map .place span {
  color: var(--muted);
  font-size: 11px;
  font-weight: 500;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.saleta-map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 14px;
}
.saleta-map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--line);
  background: var(--card);
  color: var(--ink);
  line-height: 44px;
}
.saleta-map .leaflet-control-scale-line {
  border-color: var(--muted);
  background: var(--card);
  color: var(--muted);
  text-shadow: none;
}
