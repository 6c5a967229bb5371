import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../../context/ThemeContext.js';
import ModelRow from './ModelRow.js';

/** A model as a card that opens Model Detail. */
const CatalogRow = ({ model }) => {
  const { tw } = useTheme();
  const navigation = useNavigation();

  return (
    <ModelRow
      model={model}
      onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
      style={tw`rounded-xl bg-card p-2.5 shadow-card`}
    />
  );
};

export default CatalogRow;
