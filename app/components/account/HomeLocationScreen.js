import { homeLocationSchema } from '@scanline-scout/common/schemas/accounts.js';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { saveHomeLocation } from '../../service/accounts.js';
import { updateUser } from '../../store/sessionSlice.js';
import { createSubmitHandler } from '../../utils/forms.js';
import CountryField from '../ui/CountryField.js';
import FormField from '../ui/FormField.js';
import FormScreen from '../ui/FormScreen.js';
import PostalCodeField from '../ui/PostalCodeField.js';
import Text from '../ui/Text.js';

const HomeLocationScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const user = useCurrentUser();
  const form = useJoiForm(homeLocationSchema, {
    defaultValues: { homeCountry: user?.homeCountry, homePostalCode: user?.homePostalCode ?? '' },
  });
  const { field: countryField } = useController({ control: form.control, name: 'homeCountry' });
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const handleSubmit = createSubmitHandler(form, async (homeLocation) => {
    dispatch(updateUser(await saveHomeLocation(homeLocation)));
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
        This is the starting point for distances and shipping. Other collectors never see it.
      </Text>
      <CountryField
        icon="earth-outline"
        value={countryField.value}
        onChange={countryField.onChange}
      />
      <FormField
        control={form.control}
        name="homePostalCode"
        component={PostalCodeField}
        icon="location-outline"
        hint="Optional. The Feed and the Map start from here."
        country={countryField.value}
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
      />
    </FormScreen>
  );
};

export default HomeLocationScreen;
