import { MAX_TITLE_LENGTH } from '@scanline-scout/common/limits.js';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { summarizeModel } from '../../service/drafts/draft.js';
import ModelGuess from '../catalog/ModelGuess.js';
import { useModelSearch } from '../catalog/useModelSearch.js';
import Chip from '../ui/Chip.js';
import FormField from '../ui/FormField.js';
import Text from '../ui/Text.js';
import SuggestionStrip from './SuggestionStrip.js';

const MIN_SEARCH_LENGTH = 2;
// Up to this many words are a search for the model. More are a description, which is kept.
const MAX_SEARCH_WORD_COUNT = 3;

/** One field for both a catalog search and a free description. */
const ModelField = () => {
  const { tw } = useTheme();
  const form = useFormContext();
  const { field: modelField } = useController({ name: 'model' });
  const title = useWatch({ name: 'title' });
  const model = modelField.value;
  const { models, nearMatches, guess } = useModelSearch({
    text: title,
    isEnabled: !model && title.trim().length >= MIN_SEARCH_LENGTH,
  });

  const handleSelect = (selectedModel) => {
    modelField.onChange(selectedModel);
    if (title.trim().split(/\s+/).length <= MAX_SEARCH_WORD_COUNT) {
      form.setValue('title', selectedModel.name, { shouldDirty: true });
    }
    form.clearErrors('title');
    Keyboard.dismiss();
  };

  return (
    <View style={tw`gap-1`}>
      <FormField
        name="title"
        label="Model or description"
        icon="television-classic"
        placeholder="e.g. PVM-20M2U or old Zenith"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_TITLE_LENGTH}
      />
      <SuggestionStrip
        suggestions={[...models, ...nearMatches].map(summarizeModel)}
        icon="link"
        getLabel={(suggestion) => suggestion.name}
        onSelect={handleSelect}
      />
      {guess && <ModelGuess guess={guess} />}
      {model && (
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Text variant="small" color="secondary">
            Linked to
          </Text>
          <Chip isRemovable label={model.name} onPress={() => modelField.onChange(null)} />
        </View>
      )}
    </View>
  );
};

export default ModelField;
