import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { io } from 'socket.io-client';
import {
  SAMPLE_MESSAGES,
  SAMPLE_MODEL_NOTE,
  SAMPLE_SAVED_SEARCH,
  SAMPLE_SPAM,
} from './community.js';
import { loadPhoto } from './photoCache.js';

// Each action uses the real API. `clients` maps a username to `{api, userId, token}`.

const FAVORITE_COUNT = 4;
const SOCKET_TIMEOUT_MS = 30_000;

export async function uploadPhoto(api, photo) {
  const form = new FormData();
  form.append('photo', new Blob([await loadPhoto(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  const { data } = await api.post('/media', form);
  return data.key;
}

function listFindPhotos({ photo }) {
  return [0, 1].map((viewIndex) => ({ ...photo, viewIndex, size: 'full' }));
}

export async function logFind(clients, find) {
  const { user, kind, title, notes, postalCode, pricePaidCents, comments = [] } = find;
  const { api } = clients[user];
  const photos = await Promise.all(listFindPhotos(find).map((photo) => uploadPhoto(api, photo)));
  const location = { postalCode, country: 'US' };
  const { data: set } = await api.post('/sets', {
    kind,
    title,
    notes,
    photos,
    location,
    pricePaidCents,
    currency: 'USD',
  });
  for (const [author, body] of comments) {
    await clients[author].api.post(`/sets/${set.id}/comments`, { body });
  }
}

export async function editModel({ rgb_rosa: { api } }) {
  const { data } = await api.get('/models', { params: { query: 'PVM-14M2U' } });
  const { data: model } = await api.get(`/models/${data.items[0].id}`);
  await api.put(`/models/${model.id}`, { notes: `${model.notes} ${SAMPLE_MODEL_NOTE}` });
}

export async function saveFavoritesAndSearch({ rgb_rosa: { api } }) {
  const { data } = await api.get('/sets', { params: { source: 'marketplace', brands: 'Sony' } });
  for (const set of data.items.slice(0, FAVORITE_COUNT)) {
    await api.put(`/favorites/${set.id}`, {});
  }
  await api.post('/saved-searches', SAMPLE_SAVED_SEARCH);
}

export async function sendMessages(clients, messages = SAMPLE_MESSAGES) {
  const { data: conversation } = await clients.tube_theo.api.post('/conversations', {
    userId: clients.rgb_rosa.userId,
  });
  for (const [sender, body, attachment] of messages) {
    const { api, token } = clients[sender];
    const socket = io(api.defaults.baseURL, { transports: ['websocket'], auth: { token } });
    const { error } = await socket
      .timeout(SOCKET_TIMEOUT_MS)
      .emitWithAck(SOCKET_EVENTS.messageSend, {
        conversationId: conversation.id,
        body,
        ...attachment,
      })
      .finally(() => socket.close());
    if (error) {
      throw new Error(`Sample message was refused (error=${error})`);
    }
  }
}

export async function reportComment({ rgb_rosa: reporter, tube_theo: author }) {
  const { data } = await author.api.get('/sets', { params: { source: 'marketplace' } });
  const { data: comment } = await author.api.post(`/sets/${data.items[0].id}/comments`, {
    body: SAMPLE_SPAM,
  });
  await reporter.api.post('/reports', {
    targetType: 'comment',
    targetId: comment.id,
    reason: 'Spam',
  });
}
