import { Joi } from './fields.js';
import { clientIdField } from './finds.js';

const MIN_USERNAME_LENGTH = 3;
const MAX_USERNAME_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 30;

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

const loginField = identifierField.max(MAX_EMAIL_LENGTH).label('Email or username');

const passwordField = Joi.string().max(MAX_PASSWORD_LENGTH).label('Password');
const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);

const codeField = Joi.string()
  .replace(/[\s-]/g, '')
  .pattern(new RegExp(`^\\d{${CODE_LENGTH}}$`))
  .label('Code')
  .messages({ 'string.pattern.base': `Enter the ${CODE_LENGTH} digits from the email.` });

export const signUpSchema = Joi.object({
  email: emailField.required(),
  username: usernameField.required(),
  password: newPasswordField.required(),
});

export const signInSchema = Joi.object({
  login: loginField.required(),
  password: passwordField.required(),
});

export const codeRequestSchema = Joi.object({
  email: emailField.required(),
  clientId: clientIdField,
});

export const passwordResetSchema = Joi.object({
  email: emailField.required(),
  code: codeField.required(),
  password: newPasswordField.required(),
});

export const passwordChangeSchema = Joi.object({
  password: passwordField.label('Current password').required(),
  newPassword: newPasswordField.label('New password').required(),
});

export const passwordConfirmationSchema = Joi.object({ password: passwordField.required() });

/** For a request that needs `password` only when the sign-in is not recent. */
export const optionalPasswordSchema = Joi.object({ password: passwordField });

export const emailChangeRequestSchema = optionalPasswordSchema.concat(codeRequestSchema);

export const emailConfirmationSchema = Joi.object({ code: codeField.required() });

export const accountDeletionSchema = optionalPasswordSchema.keys({
  deleteContent: Joi.boolean().default(false),
});

export const webAccountDeletionSchema = accountDeletionSchema
  .keys({ login: loginField.required(), code: codeField, clientId: clientIdField })
  .or('password', 'code');
