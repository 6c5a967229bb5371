import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  emailChangeRequestSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@scanline-scout/common/schemas/accounts.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { homeChangesSchema } from '@scanline-scout/common/schemas/home.js';
import { registerBlockRoutes } from './blockRoutes.js';
import { confirmEmailChange, requestEmailChange } from './emailChange.js';
import { credentialSchema, registerPasskeyRoutes } from './passkeys/routes.js';
import { changePassword, resetPassword } from './passwords.js';
import { readProfile, updateProfile } from './profile.js';
import { ADDRESS_LIMITS, createAuthRouteOptions } from './rateLimits.js';
import { assertRecentSignIn, reauthenticate } from './reauthentication.js';
import { signOutSession } from './sessions.js';
import { signInWithPassword, signUp } from './signIn.js';
import { sendCodeToAccount } from './verificationCodes.js';

const resetBodySchema = Joi.alternatives().conditional(Joi.object().or('code', 'password'), {
  then: passwordResetSchema,
  otherwise: codeRequestSchema,
});

const reauthenticationSchema = Joi.alternatives().conditional(Joi.object().or('credential'), {
  then: Joi.object({ credential: credentialSchema }),
  otherwise: passwordConfirmationSchema,
});

function registerSessionRoutes(app, services) {
  const { database, clock, rateLimiter, realtime } = services;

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
      await sendCodeToAccount(services, { ...body, purpose: 'password_reset' });
      return { expiresInMinutes: CODE_LIFETIME_MINUTES };
    },
  );

  app.post(
    '/auth/logout',
    { config: { sessionEndReason: 'signed_out' } },
    async (request, reply) => {
      await signOutSession(database, request.sessionId, clock.now());
      realtime.disconnectSession(request.sessionId);
      return reply.code(204).send();
    },
  );
}

function registerProfileRoutes(app, { database }) {
  app.get('/me', (request) => readProfile(database, request.user.id));

  app.patch('/me', { schema: { body: homeChangesSchema } }, (request) =>
    updateProfile(database, request.user.id, request.body),
  );
}

function registerCredentialRoutes(app, services) {
  app.post(
    '/me/reauthentication',
    { schema: { body: reauthenticationSchema } },
    async ({ user, sessionId, body }, reply) => {
      await reauthenticate(services, { ...body, user, sessionId });
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/password',
    { schema: { body: passwordChangeSchema } },
    async ({ user, sessionId, body }, reply) => {
      await changePassword(services, { ...body, user, sessionId });
      return reply.code(204).send();
    },
  );

  app.post('/me/email', { schema: { body: emailChangeRequestSchema } }, async (request) => {
    await assertRecentSignIn(services, request);
    await requestEmailChange(services, { ...request.body, user: request.user });
    return { expiresInMinutes: CODE_LIFETIME_MINUTES };
  });

  app.put('/me/email', { schema: { body: emailConfirmationSchema } }, ({ user, body }) =>
    confirmEmailChange(services, { userId: user.id, code: body.code }),
  );
}

export function registerAccountRoutes(app, services) {
  registerSessionRoutes(app, services);
  registerProfileRoutes(app, services);
  registerCredentialRoutes(app, services);
  registerPasskeyRoutes(app, services);
  registerBlockRoutes(app, services);
}
