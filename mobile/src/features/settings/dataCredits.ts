/** Each `id` is a key of `settings.credits.sources`, which holds the attribution text. */
export const DATA_CREDITS = [
  {
    group: 'airspace',
    sources: [{ id: 'enaire', name: 'ENAIRE', url: 'https://drones.enaire.es/' }],
  },
  {
    group: 'weather',
    sources: [
      { id: 'openMeteo', name: 'Open-Meteo', url: 'https://open-meteo.com/' },
      {
        id: 'noaa',
        name: 'NOAA Space Weather Prediction Center',
        url: 'https://www.swpc.noaa.gov/',
      },
      { id: 'copernicus', name: 'Copernicus', url: 'https://www.copernicus.eu/' },
    ],
  },
  {
    group: 'map',
    sources: [
      { id: 'ign', name: 'Instituto Geográfico Nacional', url: 'https://www.ign.es/' },
      { id: 'cartoCiudad', name: 'CartoCiudad', url: 'https://www.cartociudad.es/' },
      {
        id: 'openStreetMap',
        name: 'OpenStreetMap',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { id: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/' },
      { id: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org/' },
      { id: 'ine', name: 'Instituto Nacional de Estadística', url: 'https://www.ine.es/' },
      { id: 'ourAirports', name: 'OurAirports', url: 'https://ourairports.com/' },
    ],
  },
] as const;
