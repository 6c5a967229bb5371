import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useErrorToast } from '../../context/ToastContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { createDraft, isSpottedFind } from '../../service/drafts/draft.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Notice from '../ui/Notice.js';
import { useDraftQueue, useQueueItems } from './DraftQueueContext.js';
import { SIGHTING_CHOICES } from './choices.js';
import { useSaveDraft } from './useSaveDraft.js';

const SIGHTING_MESSAGES = {
  still_there: "You said it's still there.",
  gone: "You said it's gone.",
};

function listReports({ status, priceCents, currency }) {
  const sightings = status === 'ended' ? ['still_there'] : ['still_there', 'gone'];
  return [
    ...sightings.map((sighting) => ({
      label: SIGHTING_CHOICES.get(sighting).label,
      type: 'sighting',
      fields: { sighting },
    })),
    {
      label: 'I took it',
      type: 'acquisition',
      // Any other asking price may have been haggled down.
      fields: priceCents === 0 ? { pricePaidCents: 0, pricePaidCurrency: currency } : {},
    },
  ];
}

/** The single taps on a spotted find. Each is a draft, so it and its Undo work offline. */
const AvailabilityCard = ({ set, isInCollection, onLogSighting }) => {
  const { tw } = useTheme();
  const runSignedIn = useSignInGate();
  const showErrorToast = useErrorToast();
  const queue = useDraftQueue();
  const [lastDraft, setLastDraft] = useState(null);
  const { saveDraft, isSaving } = useSaveDraft(setLastDraft);
  const isTakenOffline = useQueueItems().some(
    ({ draft }) => draft.type === 'acquisition' && draft.set.id === set.id,
  );

  // On another screen the entry may gain notes and photos, which Undo would delete unasked.
  useFocusEffect(useCallback(() => () => setLastDraft(null), []));

  const sendReport = ({ type, fields }) =>
    runSignedIn((user) => saveDraft(createDraft({ type, userId: user.id, set, fields })));

  const undoReport = () =>
    queue.discardDraft(lastDraft).then(() => setLastDraft(null), showErrorToast);

  if (lastDraft) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={SIGHTING_MESSAGES[lastDraft.fields.sighting] ?? 'You took it.'}
        actionLabel="Undo"
        onAction={undoReport}
      />
    );
  }
  if (!isSpottedFind(set) || isInCollection || isTakenOffline) {
    return null;
  }
  return (
    <Card
      title="Is it still there?"
      action={<Button isCompact label="Log sighting" variant="text" onPress={onLogSighting} />}
    >
      <View style={tw`flex-row flex-wrap gap-2`}>
        {listReports(set).map((report) => (
          <Button
            key={report.label}
            isCompact
            label={report.label}
            variant="soft"
            isDisabled={isSaving}
            onPress={() => sendReport(report)}
            style={tw`grow`}
          />
        ))}
      </View>
    </Card>
  );
};

export default AvailabilityCard;
