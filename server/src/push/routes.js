import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { ApiError } from '../http/apiError.js';
import { registerDevice } from './deviceQueries.js';

function requireForPlatform(platform, field) {
  return field.when('platform', { is: platform, then: Joi.required(), otherwise: Joi.forbidden() });
}

/** The server posts to whatever endpoint is stored, so only configured gateways are accepted. */
function createEndpointField(gatewayHosts) {
  return Joi.string()
    .max(1000)
    .uri()
    .custom((endpoint, helpers) =>
      gatewayHosts.some((host) => endpoint.startsWith(`https://${host}/`))
        ? endpoint
        : helpers.message("This phone's push service isn't supported."),
    );
}

function createRegistrationSchema(gatewayHosts) {
  const subscriptionSchema = Joi.object({
    endpoint: createEndpointField(gatewayHosts).required(),
    keys: Joi.object({
      // Base64url of a 65-byte public key and a 16-byte secret.
      p256dh: Joi.string()
        .pattern(/^[\w-]{87}=?$/)
        .required(),
      auth: Joi.string()
        .pattern(/^[\w-]{22}(==)?$/)
        .required(),
    }).required(),
  });
  return Joi.object({
    platform: Joi.string().valid('ios', 'android').required(),
    token: requireForPlatform('ios', Joi.string().lowercase().hex().max(200)),
    subscription: requireForPlatform('android', subscriptionSchema),
  });
}

export function registerPushRoutes(app, { database, settings, pushSender }) {
  const body = createRegistrationSchema(settings.webPushHosts);

  app.post('/devices', { schema: { body } }, async (request, reply) => {
    if (!pushSender.platforms.includes(request.body.platform)) {
      const message = "This server can't push to your phone. Alerts appear in Activity only.";
      throw new ApiError(409, 'push_unavailable', message);
    }
    await registerDevice(database, {
      userId: request.user.id,
      sessionId: request.sessionId,
      registration: request.body,
    });
    return reply.code(204).send();
  });
}
