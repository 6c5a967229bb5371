import { isCountryCode } from '@scanline-scout/common/countries.js';
import Joi from 'joi';
import {
  baseUrlSetting,
  createListSetting,
  parseSettings,
  secretSetting,
} from '../core/settings.js';

const DEFAULT_QUERIES = ['crt', 'trinitron', 'tube tv', 'old tv', 'vintage tv'];
const CENTER_PATTERN = /^(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)[\s,]+([A-Z]{2})$/;
const METERS_PER_MILE = 1609.344;
// API v1.4 accepts at most 80,500 m.
const MAX_RADIUS_MI = 50;
// Every center is searched with every query, and each search costs a request in every cycle.
const MAX_CENTER_COUNT = 10;
const MAX_QUERY_COUNT = 7;

function parseCenter(text) {
  const [, latitude, longitude, country] = CENTER_PATTERN.exec(text.toUpperCase()) ?? [];
  const center = { lat: Number(latitude), lng: Number(longitude), country };
  const isInRange = Math.abs(center.lat) <= 90 && Math.abs(center.lng) <= 180;
  return isInRange && isCountryCode(country) ? center : null;
}

export function readSettings(environment) {
  const settings = parseSettings(environment, {
    TRASHNOTHING_BASE_URL: baseUrlSetting.default('https://trashnothing.com/api/v1.4'),
    TRASHNOTHING_API_KEY: secretSetting.required(),
    TRASHNOTHING_CENTERS: createListSetting({
      separator: ';',
      maxCount: MAX_CENTER_COUNT,
      example: '41.88,-87.63,US; 51.51,-0.13,GB',
      parseEntry: parseCenter,
    }).required(),
    TRASHNOTHING_RADIUS_MI: Joi.number().empty('').min(1).max(MAX_RADIUS_MI).default(MAX_RADIUS_MI),
    TRASHNOTHING_QUERIES: createListSetting({ separator: ',', maxCount: MAX_QUERY_COUNT }),
  });
  return {
    baseUrl: settings.TRASHNOTHING_BASE_URL,
    apiKey: settings.TRASHNOTHING_API_KEY,
    centers: settings.TRASHNOTHING_CENTERS,
    radiusMeters: Math.round(settings.TRASHNOTHING_RADIUS_MI * METERS_PER_MILE),
    queries: settings.TRASHNOTHING_QUERIES ?? DEFAULT_QUERIES,
  };
}
