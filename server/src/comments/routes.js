import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { commentSchema } from '@scanline-scout/common/schemas/comments.js';
import { createForbiddenError } from '../http/apiError.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { resolveSetId } from '../sets/setQueries.js';
import { deleteComment, readCommentPage, readComments } from './commentQueries.js';
import { postComment } from './postComment.js';

export const COMMENT_RATE_LIMIT = { name: 'comments', limit: 40, windowMs: 10 * MINUTE_MS };

export function registerCommentRoutes(app, { database, clock, rateLimiter }) {
  const params = createIdParamsSchema('id');

  app.get(
    '/sets/:id/comments',
    { config: { access: 'public' }, schema: { params, querystring: pageQuerySchema } },
    async (request) => {
      const setId = await resolveSetId(database, request.params.id);
      return readCommentPage(database, {
        setId,
        viewerId: request.user?.id ?? null,
        cursor: request.query.page,
      });
    },
  );

  app.post(
    '/sets/:id/comments',
    { schema: { params, body: commentSchema } },
    async (request, reply) => {
      await rateLimiter.countAttempt(COMMENT_RATE_LIMIT, request.user.id);
      const comment = await postComment(database, {
        ...request.body,
        setId: request.params.id,
        userId: request.user.id,
        now: clock.now(),
      });
      return reply.code(201).send(comment);
    },
  );

  app.delete('/comments/:id', { schema: { params } }, async (request, reply) => {
    const [comment] = await readComments(database, [request.params.id]);
    if (comment && comment.userId !== request.user.id) {
      throw createForbiddenError();
    }
    // Not finding it is no error: it may be hidden, or deleted by an earlier attempt.
    await deleteComment(database, { commentId: request.params.id, userId: request.user.id });
    return reply.code(204).send();
  });
}
