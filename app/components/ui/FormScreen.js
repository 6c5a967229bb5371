import Button from './Button.js';
import Notice from './Notice.js';
import Screen from './Screen.js';

/** A scrolling form with a pinned submit button. `error` is the message shown above the button. */
const FormScreen = ({
  submitLabel,
  submitVariant = 'submit',
  onSubmit,
  isSubmitting = false,
  isSubmitDisabled = false,
  error,
  ...screenProps
}) => (
  <Screen
    isScrollable
    footer={
      <>
        <Notice message={error} />
        <Button
          label={submitLabel}
          variant={submitVariant}
          onPress={() => onSubmit()}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
        />
      </>
    }
    {...screenProps}
  />
);

export default FormScreen;
