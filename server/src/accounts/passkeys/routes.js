import { optionalPasswordSchema } from '@scanline-scout/common/schemas/accounts.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { createNotFoundError, createUnauthorizedError } from '../../http/apiError.js';
import { createIdParamsSchema } from '../../http/validation.js';
import { readProfile } from '../profile.js';
import { ADDRESS_LIMITS, createAuthRouteOptions } from '../rateLimits.js';
import { assertRecentSignIn } from '../reauthentication.js';
import { createAuthenticationOptions, signInWithPasskey } from './authentication.js';
import { deletePasskey, listPasskeys } from './passkeyQueries.js';
import { createRegistrationOptions, registerPasskey } from './registration.js';

// WebAuthn allows 1023 bytes, which is 1364 characters of base64url.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

// The verifier checks the contents of `response`. iOS omits WebAuthn's other top-level members.
export const credentialSchema = Joi.object({
  id: Joi.string().max(MAX_CREDENTIAL_ID_LENGTH).required(),
  rawId: Joi.string().required(),
  type: Joi.string().required(),
  response: Joi.object().required(),
});

/** Returns null for a guest. A refused token is a 401, or its registration would become a sign-in. */
function getRegisteringUser(request) {
  if (request.headers.authorization && !request.user) {
    throw createUnauthorizedError();
  }
  return request.user;
}

export function registerPasskeyRoutes(app, services) {
  const { database, rateLimiter } = services;

  app.post(
    '/auth/passkey/options',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.passkey, { body: optionalPasswordSchema }),
    async (request) => {
      const user = getRegisteringUser(request);
      if (!user) {
        return createAuthenticationOptions(services);
      }
      await assertRecentSignIn(services, request);
      return createRegistrationOptions(services, user);
    },
  );

  app.post(
    '/auth/passkey/verify',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.passkey, { body: credentialSchema }),
    async (request) => {
      const user = getRegisteringUser(request);
      if (!user) {
        return signInWithPasskey(services, request.body);
      }
      await registerPasskey(services, user.id, request.body);
      const token = request.headers.authorization.split(' ').at(-1);
      return { token, user: await readProfile(database, user.id) };
    },
  );

  app.get('/me/passkeys', async (request) => ({
    items: await listPasskeys(database, request.user.id),
    nextPage: null,
  }));

  app.delete(
    '/me/passkeys/:id',
    { schema: { params: createIdParamsSchema('id') } },
    async ({ params, user }, reply) => {
      if (!(await deletePasskey(database, { passkeyId: params.id, userId: user.id }))) {
        throw createNotFoundError('passkey');
      }
      return reply.code(204).send();
    },
  );
}
