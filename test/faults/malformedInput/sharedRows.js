import { signUpUser } from '../../support/httpClient.js';
import { uploadPhoto } from '../../support/photos.js';
import { createModelId, createSetId } from './requests/fixtures.js';

/** Creates the rows that every request builder finds in its scenario. */
export async function createSharedRows(server) {
  const otherUser = await signUpUser(server.url);
  const modelId = await createModelId(otherUser);
  const photoKey = await uploadPhoto(otherUser);
  const setId = await createSetId(otherUser, { modelId, photos: [photoKey] });
  return { otherUser, modelId, photoKey, setId };
}
