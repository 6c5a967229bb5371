import L from 'leaflet';
import { feature, mesh } from 'topojson-client';
import { SAMPLE_CITIES } from '../../../../samples/cities.js';

const UNITED_STATES_ID = '840';
const MIN_CITY_ZOOM = 5;
const MIN_COUNTY_ZOOM = 6.5;

export const MAP_COLORS = {
  light: {
    water: '#B9D9F2',
    land: '#F3F1E9',
    border: '#A9A9B3',
    county: '#DEDBD0',
    label: '#4B5563',
  },
  dark: {
    water: '#111C30',
    land: '#273244',
    border: '#64748B',
    county: '#354258',
    label: '#CBD5E1',
  },
};

async function fetchJson(url) {
  const response = await fetch(url);
  return response.json();
}

// Leaflet draws a ring that crosses the antimeridian as a band around the whole world.
function unwrapRing(ring) {
  const hasCrossing = ring.slice(1).some(([lng], index) => Math.abs(lng - ring[index][0]) > 180);
  return hasCrossing ? ring.map(([lng, lat]) => [lng < 0 ? lng + 360 : lng, lat]) : ring;
}

function unwrapGeometry({ type, coordinates }) {
  const polygons = type === 'Polygon' ? [coordinates] : coordinates;
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
}

export async function fetchOutlines() {
  const [world, unitedStates] = await Promise.all([
    fetchJson('/preview/world-atlas/countries-50m.json'),
    fetchJson('/preview/us-atlas/counties-10m.json'),
  ]);
  return {
    countries: feature(world, world.objects.countries)
      .features.filter(({ id }) => id !== UNITED_STATES_ID)
      .map(({ geometry }) => unwrapGeometry(geometry)),
    states: feature(unitedStates, unitedStates.objects.states),
    countyBorders: mesh(unitedStates, unitedStates.objects.counties, (a, b) => a !== b),
  };
}

function createCityLabel({ city, lat, lng }) {
  const icon = L.divIcon({ className: 'map-label', html: city, iconSize: [120, 14] });
  return L.marker([lat, lng], { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

/** Draws land, borders and city names on `map`. Returns a function that removes them. */
export function addBaseLayers(map, outlines, colors) {
  const landStyle = { color: colors.border, weight: 0.8, fillColor: colors.land, fillOpacity: 1 };
  const createOutline = (data, style) => L.geoJSON(data, { style, interactive: false });
  const entries = [
    { minZoom: 0, layer: createOutline(outlines.countries, landStyle) },
    { minZoom: 0, layer: createOutline(outlines.states, landStyle) },
    {
      minZoom: MIN_COUNTY_ZOOM,
      layer: createOutline(outlines.countyBorders, { color: colors.county, weight: 0.8 }),
    },
    { minZoom: MIN_CITY_ZOOM, layer: L.layerGroup(SAMPLE_CITIES.map(createCityLabel)) },
  ];

  function updateVisibility() {
    for (const { minZoom, layer } of entries) {
      if (map.getZoom() >= minZoom) {
        layer.addTo(map);
      } else {
        layer.remove();
      }
    }
  }

  updateVisibility();
  map.on('zoomend', updateVisibility);
  return () => {
    map.off('zoomend', updateVisibility);
    entries.forEach(({ layer }) => layer.remove());
  };
}
