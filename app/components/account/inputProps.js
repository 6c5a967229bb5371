import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MIN_PASSWORD_LENGTH,
} from '@scanline-scout/common/schemas/accounts.js';

export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

export const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
};

export const CODE_INPUT_PROPS = {
  label: 'Code',
  hint: `${CODE_LENGTH} digits, valid for ${CODE_LIFETIME_MINUTES} minutes.`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};

export const CURRENT_PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  secureTextEntry: true,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
};

/** Returns the input props that make the return key focus the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}

/** Shows the address, so that a user with a mistyped one does not sign out. */
export function getForgottenPasswordHint(user) {
  return user && `Forgot it? Sign out, then reset it with a code sent to ${user.email}.`;
}
