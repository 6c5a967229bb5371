import { MODEL_FIELDS } from '@scanline-scout/common/modelFields.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { getErrorMessage } from '../../service/apiClient.js';
import { invalidateCatalog, strikeRemnants } from '../../service/models.js';
import { formatFieldValue } from '../../utils/modelText.js';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';
import Sheet from '../ui/Sheet.js';
import Text from '../ui/Text.js';

function describeOutcome({ field, isInModel, canStrike, struckValue }, units) {
  if (!isInModel) {
    return 'Only the revision history still shows this.';
  }
  if (!canStrike) {
    return 'The earlier value no longer fits, so this needs an edit.';
  }
  const value = formatFieldValue(field, struckValue, units);
  return value ? `Striking it leaves “${value}”` : 'Striking it leaves the field empty.';
}

/** Shows a moderator what is left of a model's hidden edits, and strikes it. */
const RemnantsSheet = ({ modelId, remnants, isVisible, onClose }) => {
  const { tw } = useTheme();
  const units = useUnits();
  const navigation = useNavigation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const strikableIds = new Set(
    remnants.filter(({ canStrike }) => canStrike).map(({ revisionId }) => revisionId),
  );

  const strike = useMutation({
    mutationFn: async () => {
      for (const revisionId of strikableIds) {
        await strikeRemnants(revisionId);
      }
    },
    onSuccess: () => {
      onClose();
      showToast('Struck from the model and its history.');
      invalidateCatalog(queryClient);
    },
  });

  const openForm = () => {
    onClose();
    navigation.navigate('ModelForm', { modelId });
  };

  const renderRemnant = (remnant) => (
    <View key={remnant.revisionId + remnant.field} style={tw`gap-1 rounded-xl bg-inset p-3`}>
      <Text variant="caption" color="secondary">
        {MODEL_FIELDS[remnant.field].label}
      </Text>
      <Text weight="medium" color="danger">
        {remnant.fragments.join(' … ')}
      </Text>
      <Text variant="small" color="secondary">
        {describeOutcome(remnant, units)}
      </Text>
    </View>
  );

  return (
    <Sheet
      title="Part of a hidden edit still shows"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={strike.reset}
    >
      <ScrollView style={tw`grow-0`} contentContainerStyle={tw`gap-2 px-4`}>
        {remnants.map(renderRemnant)}
      </ScrollView>
      <View style={tw`gap-2 px-4 pt-3`}>
        <Notice message={strike.error && getErrorMessage(strike.error)} />
        {strikableIds.size > 0 && (
          <Button
            label="Strike from model and history"
            variant="danger"
            isLoading={strike.isPending}
            onPress={() => strike.mutate()}
          />
        )}
        <Button label="Edit model" variant="soft" onPress={openForm} />
      </View>
    </Sheet>
  );
};

export default RemnantsSheet;
