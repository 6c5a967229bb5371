import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { pressButton } from './support/controls.js';
import { WITH_GPS, openLogFind } from './support/findForm.js';
import { goOffline, goOnline } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp({ frozenAt: new Date('2027-03-13T23:30:00-08:00') });

test('a find logged at 23:30 on March 13 in Los Angeles and uploaded later is March 13 in Taipei', async () => {
  const { page } = await openSignedInPhone(app, { ...WITH_GPS, timezoneId: 'America/Los_Angeles' });
  await goOffline(page);
  await openLogFind(page, 'Late-night find');
  await pressButton(page, 'Save find');
  await page.getByText('1 draft on this phone').waitFor();

  await app.server.advanceClock(1.5 * DAY_MS);
  await goOnline(page);
  await page.getByTestId('set-card').waitFor();

  const taipeiPage = await app.openPhone({ timezoneId: 'Asia/Taipei' });
  await taipeiPage.getByText('Late-night find').click();
  await taipeiPage.getByText('Mar 13, 2027 · Portland, ME').waitFor();
});
