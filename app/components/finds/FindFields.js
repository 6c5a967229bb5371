import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import FormField from '../ui/FormField.js';
import ChoiceField from './ChoiceField.js';
import DateField from './DateField.js';
import ItemDetailFields from './ItemDetailFields.js';
import ModelField from './ModelField.js';
import OfferFields from './OfferFields.js';
import PhotosField from './PhotosField.js';
import PlaceField from './PlaceField.js';
import PriceField from './PriceField.js';
import PrivacySwitch from './PrivacySwitch.js';
import { KIND_CHOICES, SIGHTING_CHOICES } from './choices.js';
import { getFormSections } from './formSections.js';

function getPlaceLabel({ original }, { isPlaceRequired }) {
  if (isPlaceRequired) {
    return 'Place';
  }
  return original ? 'New place (optional)' : 'Place (optional)';
}

const FindFields = ({ draft, photoPicker, pendingFixRef, isSaving }) => {
  const { tw } = useTheme();
  const kind = useWatch({ name: 'kind' });
  const { field: privacyField } = useController({ name: 'isPrivate' });
  const sections = getFormSections(draft, { kind, isPrivate: privacyField.value });
  const isPrivate = sections.hasPrivacy && privacyField.value;

  return (
    <View style={tw`gap-4`}>
      {sections.hasKind && <ChoiceField name="kind" label="Kind of find" choices={KIND_CHOICES} />}
      {sections.hasSighting && (
        <ChoiceField name="sighting" label="Is it still there?" choices={SIGHTING_CHOICES} />
      )}
      {sections.hasPhotosAndNotes && (
        <PhotosField picker={photoPicker} hasCover={sections.hasTitle} isSaving={isSaving} />
      )}
      {sections.hasTitle && <ModelField />}
      {sections.hasOffer && <OfferFields isNewFind={draft.type === 'find'} />}
      {sections.hasPrivacy && (
        <PrivacySwitch
          isPrivate={isPrivate}
          isOwnFind={sections.hasKind}
          onToggle={privacyField.onChange}
        />
      )}
      {sections.hasPlace && (
        <PlaceField
          label={getPlaceLabel(draft, sections)}
          draft={draft}
          pendingFixRef={pendingFixRef}
        />
      )}
      {sections.hasPurchase && (
        <PriceField
          name="pricePaid"
          currencyName="pricePaidCurrency"
          label="Price paid"
          hint="Only you see this."
          inputMode="decimal"
        />
      )}
      <DateField />
      {sections.hasPhotosAndNotes && (
        <FormField
          name="notes"
          label="Notes"
          icon="document-text-outline"
          placeholder="Condition, inputs, whether it powers on…"
          hint={isPrivate ? undefined : 'Everyone can read your notes and see your photos.'}
          multiline
          maxLength={MAX_BODY_LENGTH}
        />
      )}
      {sections.hasPurchase && <ItemDetailFields />}
    </View>
  );
};

export default FindFields;
