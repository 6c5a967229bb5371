import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { canChangeModel } from '@scanline-scout/common/schemas/models.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { formatYears } from '../../utils/modelText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Text from '../ui/Text.js';
import { addDecodedValues } from './addDecodedValues.js';
import ModelPicker from './ModelPicker.js';
import ModelRow from './ModelRow.js';
import { useLinkModel } from './useLinkModel.js';

/** Gives the specs that the set's own facts do not show. */
function describeModel(model) {
  const specs = [model.tubeType, model.tvLines && `${model.tvLines} TV lines`, formatYears(model)];
  return specs.filter(Boolean).join(' · ') || 'Specs, prices and other sets';
}

/** Names the set's facts that only the number supports. */
function describeDecodedFields(model) {
  const labels = addDecodedValues(model).decodedFields.map((field) => MODEL_FIELDS[field].label);
  return labels.length > 0 ? `From the model number: ${labels.join(', ').toLowerCase()}.` : null;
}

/** The model card of Set Detail. `set.model` is undefined until the set's details have loaded. */
const SetModelSection = ({ set }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const runSignedIn = useSignInGate();
  const linkModel = useLinkModel(set.id);
  const [isPicking, setIsPicking] = useState(false);

  const model = set.model ?? set;
  const decodedText = set.model && describeDecodedFields(set.model);
  const canRelink = set.model && currentUser && canChangeModel(currentUser, set);
  const pickerButtonProps = {
    isCompact: true,
    isLoading: linkModel.isPending,
    onPress: () => runSignedIn(() => setIsPicking(true)),
  };

  const openModel = () =>
    navigation.dispatch(StackActions.push('ModelDetail', { modelId: set.modelId }));

  const openForm = (typedFields) => {
    setIsPicking(false);
    navigation.navigate('ModelForm', {
      setId: set.id,
      type: set.type,
      ...typedFields,
      brand: typedFields.brand ?? set.brand,
    });
  };

  const removeLink = () => {
    setIsPicking(false);
    linkModel.mutate(null);
  };

  return (
    <Card
      title="Model"
      action={canRelink && <Button label="Wrong model?" variant="text" {...pickerButtonProps} />}
    >
      {set.modelId ? (
        <ModelRow model={model} description={describeModel(model)} onPress={openModel} />
      ) : (
        <>
          <Text color="secondary">
            Know which model this is? Link it so that everyone can see its specs.
          </Text>
          <Button label="Link a model" icon="link" variant="soft" {...pickerButtonProps} />
        </>
      )}
      {decodedText && (
        <Text variant="caption" color="secondary">
          {decodedText}
        </Text>
      )}
      <ModelPicker
        isVisible={isPicking}
        initialText={set.brand ? `${set.brand} ` : ''}
        onSelect={linkModel.mutate}
        onClose={() => setIsPicking(false)}
        renderFooter={(typedFields) => (
          <>
            {set.modelId && (
              <Button
                label="Remove link"
                variant="dangerSoft"
                isCompact
                onPress={removeLink}
                style={tw`grow`}
              />
            )}
            <Button
              label="Add a model"
              icon="add"
              variant="soft"
              isCompact
              onPress={() => openForm(typedFields)}
              style={tw`grow`}
            />
          </>
        )}
      />
    </Card>
  );
};

export default SetModelSection;
