import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { MAX_QUERY_LENGTH } from '../../marketplaces/ebay/searches.js';
import { readSettings as readEbaySettings } from '../../marketplaces/ebay/settings.js';
import { readSettings as readGsaSettings } from '../../marketplaces/gsa/settings.js';
import { readSettings as readReverbSettings } from '../../marketplaces/reverb/settings.js';
import { readSettings as readTrashNothingSettings } from '../../marketplaces/trashnothing/settings.js';

const EBAY_ENVIRONMENT = { EBAY_CLIENT_ID: 'id', EBAY_CLIENT_SECRET: 'secret' };
const TRASH_NOTHING_ENVIRONMENT = { TRASHNOTHING_API_KEY: 'key', TRASHNOTHING_CENTERS: '1,2,US' };

function testInvalidValues(readSettings, validEnvironment, cases) {
  for (const [name, value] of cases) {
    test(`${name}="${value}" is refused by name`, () => {
      assert.throws(() => readSettings({ ...validEnvironment, [name]: value }), new RegExp(name));
    });
  }
}

testInvalidValues(readReverbSettings, {}, [
  ['REVERB_BASE_URL', 'reverb.example/api'],
  ['REVERB_BASE_URL', 'https://user:password@reverb.example/api'],
  ['REVERB_DISPLAY_CURRENCY', 'dollars'],
  ['REVERB_QUERIES', ', ,'],
]);
testInvalidValues(readEbaySettings, EBAY_ENVIRONMENT, [
  ['EBAY_CLIENT_ID', ''],
  ['EBAY_CLIENT_SECRET', ' '],
  ['EBAY_MARKETPLACE_ID', 'EBAY_UK'],
  ['EBAY_SEARCHES', 'crt'],
  ['EBAY_SEARCHES', '11071,80053=crt'],
  ['EBAY_SEARCHES', '11071=pvm*'],
  ['EBAY_SEARCHES', `11071=${'x'.repeat(MAX_QUERY_LENGTH + 1)}`],
  ['EBAY_VERIFICATION_TOKEN', 'too-short'],
]);
testInvalidValues(readGsaSettings, {}, [
  ['GSA_API_KEY', ''],
  ['GSA_API_KEY', 'DEMO_KEY'],
]);
testInvalidValues(readTrashNothingSettings, TRASH_NOTHING_ENVIRONMENT, [
  ['TRASHNOTHING_API_KEY', ''],
  ['TRASHNOTHING_CENTERS', ''],
  ['TRASHNOTHING_CENTERS', 'Chicago'],
  ['TRASHNOTHING_CENTERS', '-122.3,47.6,US'],
  ['TRASHNOTHING_CENTERS', '51.5,-0.1,UK'],
  ['TRASHNOTHING_CENTERS', '1,2,US;'.repeat(11)],
  ['TRASHNOTHING_RADIUS_MI', '51'],
]);

test('Reverb needs no setting', () => {
  assert.equal(readReverbSettings({}).baseUrl, 'https://api.reverb.com/api');
});

test('blank variables count as unset', () => {
  const environment = { REVERB_BASE_URL: '', REVERB_TOKEN: ' ', REVERB_QUERIES: '' };
  assert.deepEqual(readReverbSettings(environment), readReverbSettings({}));
});

test('a base URL loses its padding and trailing slash', () => {
  const { baseUrl } = readReverbSettings({ REVERB_BASE_URL: ' https://reverb.example/api/ ' });
  assert.equal(baseUrl, 'https://reverb.example/api');
});

test('a settings error contains no secret', () => {
  const environment = { GSA_API_KEY: 'first-secret with-space', SMTP_URL: 'second-secret' };
  assert.throws(
    () => readGsaSettings(environment),
    (error) => !inspect(error, { depth: null, showHidden: true }).includes('-secret'),
  );
});

test('an eBay site other than EBAY_US requires its own searches', () => {
  const environment = { ...EBAY_ENVIRONMENT, EBAY_MARKETPLACE_ID: 'ebay_de' };
  assert.throws(() => readEbaySettings(environment), /EBAY_SEARCHES is required/);
});

test('the default eBay queries fit the length limit', () => {
  const { searches } = readEbaySettings(EBAY_ENVIRONMENT);
  assert.ok(searches.every(({ query }) => query.length <= MAX_QUERY_LENGTH));
});

test('an eBay verification token requires an endpoint URL', () => {
  const environment = { ...EBAY_ENVIRONMENT, EBAY_VERIFICATION_TOKEN: 'v'.repeat(32) };
  assert.throws(() => readEbaySettings(environment), /PUBLIC_URL or EBAY_WEBHOOK_URL/);
});

test('Trash Nothing centers accept spaces, lowercase and a trailing separator', () => {
  const { centers } = readTrashNothingSettings({
    ...TRASH_NOTHING_ENVIRONMENT,
    TRASHNOTHING_CENTERS: ' 41.88, -87.63, us ; 51.51 -0.13 GB; ',
  });
  assert.deepEqual(centers, [
    { lat: 41.88, lng: -87.63, country: 'US' },
    { lat: 51.51, lng: -0.13, country: 'GB' },
  ]);
});
