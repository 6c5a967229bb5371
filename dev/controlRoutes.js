import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { MESSAGE_PUSH_DELAY_MS } from '../server/src/notifications/recordNotifications.js';
import { advanceClock, saveMarketplaceAnswer } from './devServices.js';
import { runAllJobs } from './runAllJobs.js';
import { SAMPLE_MARKETPLACE_NAMES } from './standInMarketplace.js';

const MAX_ANSWER_BYTES = 128 * 1024 * 1024;
const MAX_CLOCK_STEP_MINUTES = 10 * 366 * 24 * 60;

const params = Joi.object({ name: Joi.valid(...SAMPLE_MARKETPLACE_NAMES).required() });
// Listings stay unchecked, so that ingestion can be tried on malformed ones.
const answerSchema = Joi.object({
  fail: Joi.boolean(),
  listings: Joi.array().when('fail', { is: true, otherwise: Joi.required() }),
  complete: Joi.boolean(),
});
const clockSchema = Joi.object({
  minutes: Joi.number().min(0).max(MAX_CLOCK_STEP_MINUTES).required(),
});

/** Adds the /dev controls. `runExclusively` keeps their job runs apart from the timer's. */
export function registerControlRoutes(app, { services, outbox, runExclusively }) {
  const { database, clock } = services;
  const config = { access: 'public' };

  app.put(
    '/dev/marketplaces/:name',
    { config, bodyLimit: MAX_ANSWER_BYTES, schema: { params, body: answerSchema } },
    async (request) => {
      await saveMarketplaceAnswer(database, request.params.name, request.body);
      return { name: request.params.name };
    },
  );

  app.delete('/dev/marketplaces/:name', { config, schema: { params } }, async (request) => {
    await saveMarketplaceAnswer(database, request.params.name, null);
    return { name: request.params.name };
  });

  app.post('/dev/clock', { config, schema: { body: clockSchema } }, (request) =>
    runExclusively(async () => {
      const durationMs = Math.round(request.body.minutes * MINUTE_MS);
      // The minimum makes the push of a message that was just sent due.
      await advanceClock(services, Math.max(durationMs, MESSAGE_PUSH_DELAY_MS));
      await runAllJobs(services);
      return { now: clock.now() };
    }),
  );

  app.get('/dev/outbox', { config }, async () => ({ mail: outbox.mail, pushes: outbox.pushes }));
}
