import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { canKeepBoth, resolveConflicts } from '../../service/drafts/conflicts.js';
import { summarizeModel } from '../../service/drafts/draft.js';
import { getModelQueryOptions } from '../../service/models.js';
import FormScreen from '../ui/FormScreen.js';
import Notice from '../ui/Notice.js';
import ConflictCard from './ConflictCard.js';
import { describeConflicts } from './conflictText.js';
import { useSaveDraft } from './useSaveDraft.js';

const EXPLANATION =
  'This was changed somewhere else while you were editing. Choose what to keep, and the rest of ' +
  'your changes are saved with it.';

/** Shows both values of each field in which the refused `draft` conflicts, and saves the choice. */
const ConflictForm = ({ draft, onSaved }) => {
  const { saveDraft, isSaving } = useSaveDraft(onSaved);
  const [choices, setChoices] = useState({});
  const { modelId } = draft.refusal.conflicts;
  const { data: savedModel } = useQuery({
    ...getModelQueryOptions(modelId),
    select: summarizeModel,
    enabled: Boolean(modelId),
  });
  const conflicts = describeConflicts(draft, savedModel?.name);

  const handleSubmit = () => {
    const linkedModel = modelId && { id: modelId, name: 'Another model', ...savedModel };
    const model = choices.modelId === 'saved' ? linkedModel : draft.model;
    saveDraft({ ...resolveConflicts(draft, choices), model });
  };

  return (
    <FormScreen
      title="Choose what to keep"
      subtitle={draft.set.title}
      isGrouped
      submitLabel="Save changes"
      onSubmit={handleSubmit}
      isSubmitting={isSaving}
      isSubmitDisabled={conflicts.some(({ name }) => !choices[name])}
    >
      <Notice tone="warning" message={EXPLANATION} />
      {conflicts.map(({ name, ...conflict }) => (
        <ConflictCard
          key={name}
          {...conflict}
          canKeepBoth={canKeepBoth(draft, name)}
          choice={choices[name]}
          onChange={(choice) => setChoices({ ...choices, [name]: choice })}
        />
      ))}
    </FormScreen>
  );
};

export default ConflictForm;
