import {
  RESET_CODE_LIFETIME_MINUTES,
  passwordResetSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@scanline-scout/common/schemas/accounts.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { homeChangesSchema } from '@scanline-scout/common/schemas/home.js';
import { registerBlockRoutes } from './blockRoutes.js';
import { registerPasskeyRoutes } from './passkeys/routes.js';
import { resetPassword, sendResetCode } from './passwordReset.js';
import { readProfile, updateProfile } from './profile.js';
import { ADDRESS_LIMITS, createAuthRouteOptions } from './rateLimits.js';
import { deleteSession } from './sessions.js';
import { signInWithPassword, signUp } from './signIn.js';
import { deleteUser } from './userQueries.js';

const resetBodySchema = Joi.alternatives().conditional(Joi.object().or('code', 'password'), {
  then: passwordResetSchema,
  otherwise: resetRequestSchema,
});

function registerSessionRoutes(app, services) {
  const { database, rateLimiter, realtime } = services;

  app.post(
    '/auth/signup',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.signUp, { body: signUpSchema }),
    (request) => signUp(services, request.body),
  );

  app.post(
    '/auth/login',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.signIn, { body: signInSchema }),
    (request) => signInWithPassword(services, request.body),
  );

  app.post(
    '/auth/reset',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.reset, { body: resetBodySchema }),
    async ({ body }) => {
      if (body.code) {
        return resetPassword(services, body);
      }
      await sendResetCode(services, body.email);
      return { expiresInMinutes: RESET_CODE_LIFETIME_MINUTES };
    },
  );

  app.post('/auth/logout', async (request, reply) => {
    await deleteSession(database, request.sessionId);
    realtime.disconnectSession(request.sessionId);
    return reply.code(204).send();
  });
}

function registerProfileRoutes(app, { database, realtime }) {
  app.get('/me', (request) => readProfile(database, request.user.id));

  app.patch('/me', { schema: { body: homeChangesSchema } }, (request) =>
    updateProfile(database, request.user.id, request.body),
  );

  app.delete('/me', async (request, reply) => {
    await deleteUser(database, request.user.id);
    realtime.disconnectUser(request.user.id);
    return reply.code(204).send();
  });
}

export function registerAccountRoutes(app, services) {
  registerSessionRoutes(app, services);
  registerProfileRoutes(app, services);
  registerPasskeyRoutes(app, services);
  registerBlockRoutes(app, services);
}
