import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Text from '../ui/Text.js';
import ModelAttributes from './ModelAttributes.js';
import ModelPicker from './ModelPicker.js';
import ModelRow from './ModelRow.js';
import { useLinkModel } from './useLinkModel.js';

/** The model card of Set Detail. `set.model` is undefined until the set's details have loaded. */
const SetModelSection = ({ set }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const runSignedIn = useSignInGate();
  const linkModel = useLinkModel(set.id);
  const [isPicking, setIsPicking] = useState(false);

  const pickerButtonProps = {
    isCompact: true,
    isLoading: linkModel.isPending,
    onPress: () => runSignedIn(() => setIsPicking(true)),
  };

  const openModel = () =>
    navigation.dispatch(StackActions.push('ModelDetail', { modelId: set.modelId }));

  const openForm = () => {
    setIsPicking(false);
    navigation.navigate('ModelForm', { setId: set.id, brand: set.brand, type: set.type });
  };

  const removeLink = () => {
    setIsPicking(false);
    linkModel.mutate(null);
  };

  return (
    <Card
      title="Model"
      action={set.modelId && <Button label="Wrong model?" variant="text" {...pickerButtonProps} />}
    >
      {set.modelId ? (
        <ModelRow model={set} description="Specs, notes and other sets" onPress={openModel} />
      ) : (
        <>
          <Text color="secondary">
            Know which model this is? Link it so that everyone can see its specs.
          </Text>
          <Button label="Link a model" icon="link" variant="soft" {...pickerButtonProps} />
        </>
      )}
      {set.model && <ModelAttributes model={set.model} />}
      <ModelPicker
        isVisible={isPicking}
        initialText={set.brand ? `${set.brand} ` : ''}
        onSelect={linkModel.mutate}
        onClose={() => setIsPicking(false)}
        footer={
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
              onPress={openForm}
              style={tw`grow`}
            />
          </>
        }
      />
    </Card>
  );
};

export default SetModelSection;
