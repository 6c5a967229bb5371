import { logFind } from '../../support/finds.js';
import { sendMessage } from '../../support/messaging.js';
import { fileReport, postComment } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';

/** Gives every list an item and every resource a row with the id 1. Returns their moderator. */
export async function seedScreens(server) {
  const [user, otherUser] = [await server.signUpModerator(), await server.signUp()];
  const photos = [await uploadPhoto(user)];
  const { id: setId } = await logFind(user, { kind: 'bought', modelId: '1', photos });
  const comment = await postComment(otherUser, setId);
  await fileReport(user, 'comment', comment.id);
  await otherUser.put('/models/1', { notes: 'Has a service menu.' });
  await sendMessage(server.url, { sender: otherUser, recipient: user, body: 'Is it for sale?' });
  await user.post('/saved-searches', { name: 'PVMs', filters: { query: 'pvm' } });
  const [listingSetId] = await server.addListings([{ title: 'Sony PVM-20L5 monitor' }]);
  await user.put(`/favorites/${listingSetId}`);
  await user.put(`/blocks/${(await server.signUp()).id}`);
  return user;
}
