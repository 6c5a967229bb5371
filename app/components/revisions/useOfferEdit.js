import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../context/ConfirmContext.js';

const REVERT_CONFLICT_CODES = ['model_exists', 'years_out_of_order'];

/** Returns `offerEdit(error, revision)`. It handles a revert that no longer fits, and then returns true. */
export function useOfferEdit() {
  const navigation = useNavigation();
  const confirm = useConfirm();

  return (error, { modelId }) => {
    if (!REVERT_CONFLICT_CODES.includes(error.code)) {
      return false;
    }
    confirm({
      tone: 'accent',
      icon: 'create-outline',
      title: 'The earlier value no longer fits',
      message: `${error.message} You can edit this model instead.`,
      confirmLabel: 'Edit model',
    }).then((isConfirmed) => isConfirmed && navigation.navigate('ModelForm', { modelId }));
    return true;
  };
}
