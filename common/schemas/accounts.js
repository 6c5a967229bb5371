import { Joi, countryField, createPostalCodeField } from './fields.js';

const MIN_USERNAME_LENGTH = 3;
const MAX_USERNAME_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 30;

const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

// Usernames and email addresses are stored and compared in this form.
const identifierField = Joi.string().trim().normalize('NFC').lowercase();

const usernameField = identifierField
  .pattern(/^[a-z0-9_]+$/)
  .min(MIN_USERNAME_LENGTH)
  .max(MAX_USERNAME_LENGTH)
  .label('Username')
  .messages({ 'string.pattern.base': 'Use only the letters a to z, numbers and underscores.' });

const emailField = identifierField
  .max(MAX_EMAIL_LENGTH)
  .email({ tlds: false })
  .label('Email')
  .messages({ 'string.email': 'Enter an email address, like name@example.com.' });

const passwordField = Joi.string().max(MAX_PASSWORD_LENGTH).label('Password');
const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);

const resetCodeField = Joi.string()
  .replace(/[\s-]/g, '')
  .pattern(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`))
  .label('Code')
  .messages({ 'string.pattern.base': `Enter the ${RESET_CODE_LENGTH} digits from the email.` });

export const signUpSchema = Joi.object({
  email: emailField.required(),
  username: usernameField.required(),
  password: newPasswordField.required(),
});

export const signInSchema = Joi.object({
  login: identifierField.max(MAX_EMAIL_LENGTH).label('Email or username').required(),
  password: passwordField.required(),
});

export const resetRequestSchema = Joi.object({ email: emailField.required() });

export const passwordResetSchema = resetRequestSchema.keys({
  code: resetCodeField.required(),
  password: newPasswordField.required(),
});

export const homeLocationSchema = Joi.object({
  homeCountry: countryField.required(),
  homePostalCode: createPostalCodeField('homeCountry').allow(null).empty('').default(null),
});
