import { FormProvider } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useToast } from '../../context/ToastContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSaveHome } from '../../service/home.js';
import { selectHome, selectHomeCountry } from '../../store/filtersSlice.js';
import OriginFields from '../filters/OriginFields.js';
import { useFiltersForm } from '../filters/useFiltersForm.js';
import FormScreen from '../ui/FormScreen.js';
import Text from '../ui/Text.js';

const HomeLocationScreen = ({ navigation }) => {
  const showToast = useToast();
  const saveHome = useSaveHome();
  const country = useSelector(selectHomeCountry);
  const { form, createActionHandler } = useFiltersForm(useSelector(selectHome) ?? { country });
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const handleSubmit = createActionHandler(async (origin) => {
    await saveHome(origin);
    showToast('Home location saved.');
    allowLeaving();
    navigation.popTo('Tabs');
  });

  return (
    <FormScreen
      title="Home location"
      submitLabel="Save"
      onSubmit={handleSubmit}
      isSubmitting={isSubmitting}
      error={errors.root?.message}
    >
      <Text color="secondary">
        The Feed and the Map measure distances from here. Other collectors never see it.
      </Text>
      <FormProvider {...form}>
        <OriginFields onSubmitEditing={handleSubmit} />
      </FormProvider>
    </FormScreen>
  );
};

export default HomeLocationScreen;
