import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { getModelSearchOptions } from '../../service/models.js';
import CatalogRow from './CatalogRow.js';
import SectionHeading from './SectionHeading.js';

const MAX_ROW_COUNT = 3;

/** The top of the Catalog: the unconfirmed models with the most sets for sale. */
const ModelsToFillIn = ({ onSeeAll }) => {
  const { tw } = useTheme();
  const { items: models } = usePagedQuery(getModelSearchOptions({ isConfirmed: false, query: '' }));

  if (models.length === 0) {
    return null;
  }
  return (
    <View testID="models-to-fill-in" style={tw`gap-2`}>
      <SectionHeading
        title="Fill these in for points"
        onSeeAll={models.length > MAX_ROW_COUNT && onSeeAll}
      />
      {models.slice(0, MAX_ROW_COUNT).map((model) => (
        <CatalogRow key={model.id} model={model} />
      ))}
      <SectionHeading title="All models" />
    </View>
  );
};

export default ModelsToFillIn;
