import { useFormState } from 'react-hook-form';
import Button from '../ui/Button.js';
import Notice from '../ui/Notice.js';

/** A form's submit button, below the error that belongs to none of its fields. */
const SubmitSection = ({ control, label, onSubmit }) => {
  const { errors, isSubmitting } = useFormState({ control });
  const canRetry = errors.root?.type === 'unreachable';

  return (
    <>
      <Notice
        message={errors.root?.message}
        actionLabel="Try again"
        onAction={canRetry ? onSubmit : undefined}
      />
      <Button label={label} onPress={onSubmit} isLoading={isSubmitting} />
    </>
  );
};

export default SubmitSection;
