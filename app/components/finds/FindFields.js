import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import FormField from '../ui/FormField.js';
import DateField from './DateField.js';
import ModelField from './ModelField.js';
import PhotosField from './PhotosField.js';
import PlaceField from './PlaceField.js';
import PriceField from './PriceField.js';
import SegmentedControl from './SegmentedControl.js';
import { KIND_LABELS } from './draftText.js';
import { isFindDraft, isLocationRequired } from './findFormValues.js';

const KIND_OPTIONS = [
  { value: 'spotted', label: KIND_LABELS.spotted, icon: 'eye-outline' },
  { value: 'bought', label: KIND_LABELS.bought, icon: 'bag-check-outline' },
];
const SIGHTING_OPTIONS = [
  { value: 'still_there', label: 'Still there', icon: 'eye-outline' },
  { value: 'gone', label: 'Gone', icon: 'eye-off-outline' },
];

function getPlaceLabel(draft) {
  if (isLocationRequired(draft)) {
    return 'Place';
  }
  return draft.type === 'edit' ? 'New place (optional)' : 'Place (optional)';
}

/** The fields that apply to the type of `draft`, required ones first. */
const FindFields = ({ draft, photoPicker, positionFix }) => {
  const { tw } = useTheme();
  const { field: kindField } = useController({ name: 'kind' });
  const { field: sightingField } = useController({ name: 'sighting' });
  const isFind = isFindDraft(draft);
  const isSighting = draft.type === 'sighting';

  return (
    <View style={tw`gap-5`}>
      {isFind && (
        <SegmentedControl
          label="Kind of find"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      {isSighting && draft.set.isSpottedFind && (
        <SegmentedControl
          label="Is it still there?"
          options={SIGHTING_OPTIONS}
          value={sightingField.value}
          onChange={sightingField.onChange}
        />
      )}
      <PhotosField picker={photoPicker} hasCover={isFind && !draft.set?.isMerged} />
      {isFind && !draft.set?.isMerged && <ModelField />}
      {(isFind || isSighting) && (
        <PlaceField label={getPlaceLabel(draft)} positionFix={positionFix} />
      )}
      {kindField.value === 'bought' && !(isFind && draft.set?.hasLeftCollection) && <PriceField />}
      <DateField />
      <FormField
        name="notes"
        label="Notes"
        icon="document-text-outline"
        placeholder="Condition, inputs, whether it powers on…"
        hint="Everyone can read your notes and see your photos."
        multiline
        maxLength={MAX_BODY_LENGTH}
      />
    </View>
  );
};

export default FindFields;
