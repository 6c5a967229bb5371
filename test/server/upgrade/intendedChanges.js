// Where a reply differs from that of release 1.0.0 on purpose. Each entry states its reason.
import { RECORDED_REPLIES } from './upgradedServer.js';

function getPhotoKey(subject) {
  return RECORDED_REPLIES.find(({ name }) => name === `the photo of ${subject}`).path.split('/')[2];
}

/** A find without a photo shows that of the find that was merged into it. */
function movePhotoToGallery(set, photoSubject) {
  set.photos = [getPhotoKey(photoSubject)];
  set.events?.forEach((event) => delete event.data.photos);
}

/** By a set's recorded title. Each edits the set in place, in every reply that holds it. */
const SET_CHANGES = {
  // Status and history follow the records, and this find's purchase was removed.
  'Kitchen TV with a radio': (set) => {
    Object.assign(set, { status: 'ended', endedAt: set.listedAt });
    set.events &&= set.events.filter((event) => event.kind !== 'acquired');
  },
  'Newer find without a photo': (set) => movePhotoToGallery(set, 'a find merged into a newer one'),
  'Security monitor at the flea market': (set) =>
    movePhotoToGallery(set, "a deleted account's merged find"),
};

/** By the reply's name. Each edits the recorded body in place. */
const REPLY_CHANGES = {
  // A deleted find that a collection keeps opens only by its link, so one more set fits the page.
  'the Feed': (body) => {
    body.items = [...body.items.filter((set) => set.title !== 'Silver Sanyo TV'), { id: '2' }];
    delete body.nextPage;
  },
  // A collection shows its owner's photos first.
  'a collection in two currencies': ({ items }) => {
    const set = items.find(({ source }) => source === 'marketplace');
    set.photos = [getPhotoKey('a purchase'), set.photos[0]];
  },
};

function applySetChanges(set) {
  SET_CHANGES[set.title]?.(set);
  if (set.source === 'community') {
    // It is now the find's last sighting.
    delete set.lastSeenAt;
  }
  return set;
}

/** Returns the body that the current server must give for a recorded reply. */
export function buildExpectedBody({ name, body }) {
  const expectedBody = JSON.parse(JSON.stringify(body), (_key, value) =>
    value?.listedAt ? applySetChanges(value) : value,
  );
  REPLY_CHANGES[name]?.(expectedBody);
  return expectedBody;
}
