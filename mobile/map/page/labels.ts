import L from 'leaflet';

/** Formats in the document's language, which the app sets. */
export function formatLength(lengthM: number): string {
  const locale = document.documentElement.lang;
  return lengthM < 5000
    ? `${Math.round(lengthM).toLocaleString(locale)} m`
    : `${(lengthM / 1000).toLocaleString(locale, { maximumFractionDigits: 1 })} km`;
}

export function createLengthLabel(position: L.LatLng, lengthM: number): L.Marker {
  const label = L.DomUtil.create('span', 'length');
  label.textContent = formatLength(lengthM);
  return createStaticMarker(position, { html: label });
}

/** A marker centred on `position` that lets touches through. */
export function createStaticMarker(
  position: L.LatLng,
  { className = '', html }: { className?: string; html?: HTMLElement },
): L.Marker {
  const icon = L.divIcon({ className: `anchor ${className}`, html: html ?? '', iconSize: [0, 0] });
  return L.marker(position, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}
