import { accountDeletionSchema } from '@scanline-scout/common/schemas/accounts.js';
import { assertRecentSignIn } from '../accounts/reauthentication.js';
import { deleteAccount } from './deleteAccount.js';
import { registerWebRoutes } from './webRoutes.js';

export async function registerAccountDeletionRoutes(app, services) {
  app.delete(
    '/me',
    { config: { sessionEndReason: 'account_deleted' }, schema: { body: accountDeletionSchema } },
    async (request, reply) => {
      await assertRecentSignIn(services, request);
      await deleteAccount(services, {
        userId: request.user.id,
        shouldDeleteContent: request.body.deleteContent,
      });
      return reply.code(204).send();
    },
  );

  // The scope keeps the form parser and the HTML error handler away from the API route.
  await app.register(async (scope) => registerWebRoutes(scope, services));
}
