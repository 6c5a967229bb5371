import path from 'node:path';
import ipaddr from 'ipaddr.js';
import Joi from 'joi';
import { OperatorError } from './operatorError.js';

const APP_ID = 'com.scanlinescout';
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const PROXY_LIST_MESSAGE = `{#label} must list IP addresses, CIDR ranges narrower than /0, or ${PROXY_RANGE_NAMES.join(', ')}, or be none`;

const optionalText = Joi.string().trim().empty('');
const webUrl = optionalText.uri({ scheme: ['http', 'https'] });

function splitList(text) {
  return [...new Set(text.split(/[,\s]+/).filter(Boolean))];
}

function isProxyRange(text) {
  const { error } = Joi.string()
    .ip({ version: ['ipv4', 'ipv6'] })
    .validate(text);
  return PROXY_RANGE_NAMES.includes(text) || (!error && !text.endsWith('/0'));
}

function validateProxyList(text, helpers) {
  return splitList(text).every(isProxyRange) ? text : helpers.message(PROXY_LIST_MESSAGE);
}

function isLoopbackHost(host) {
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'loopback'
    : host.toLowerCase() === 'localhost';
}

/** Remote clients can reach a loopback HOST only through a proxy on the same machine. */
function listTrustedProxies({ HOST, TRUST_PROXY }) {
  const proxyList = TRUST_PROXY ?? (isLoopbackHost(HOST) ? 'loopback' : 'none');
  return proxyList === 'none' ? [] : splitList(proxyList);
}

const environmentSchema = Joi.object({
  DATABASE_URL: optionalText.required(),
  HOST: optionalText.default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(3000),
  PUBLIC_URL: webUrl.replace(/\/+$/, ''),
  TRUST_PROXY: optionalText.lowercase().allow('none').custom(validateProxyList),
  MEDIA_DIR: optionalText.default('media'),
  LOG_LEVEL: optionalText
    .lowercase()
    .valid('debug', 'info', 'warn', 'error', 'silent')
    .default('info'),
  MARKETPLACES: optionalText
    .lowercase()
    .pattern(/^[a-z0-9,\s-]+$/, 'a comma-separated list of adapter names')
    .default(''),
  SMTP_URL: optionalText.pattern(/^smtps?:\/\/\S+$/, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: optionalText,
  TERMS_URL: webUrl,
  PRIVACY_URL: webUrl,
  CONTACT_URL: optionalText.uri({ scheme: ['http', 'https', 'mailto'] }),
  APPLE_TEAM_ID: optionalText,
  IOS_BUNDLE_ID: optionalText.default(APP_ID),
  ANDROID_PACKAGE: optionalText.default(APP_ID),
  ANDROID_CERT_FINGERPRINTS: optionalText
    .uppercase()
    .pattern(/^(([\dA-F]{2}:){31}[\dA-F]{2}[,\s]*)+$/, 'a list of SHA-256 fingerprints (AB:CD:…)')
    .default(''),
  APNS_KEY_FILE: optionalText,
  APNS_KEY_ID: optionalText,
  APNS_ENVIRONMENT: optionalText.lowercase().valid('production', 'sandbox').default('production'),
  VAPID_PUBLIC_KEY: optionalText,
  VAPID_PRIVATE_KEY: optionalText,
  VAPID_SUBJECT: optionalText.uri({ scheme: ['https', 'mailto'] }),
  WEB_PUSH_HOSTS: optionalText.lowercase().default('fcm.googleapis.com'),
})
  .and('SMTP_URL', 'MAIL_FROM')
  .and('VAPID_PUBLIC_KEY', 'VAPID_PRIVATE_KEY', 'VAPID_SUBJECT')
  .with('APNS_KEY_FILE', ['APNS_KEY_ID', 'APPLE_TEAM_ID'])
  // The default message quotes the value, which can hold a password.
  .messages({ 'string.pattern.name': '{#label} must be {#name}' });

/** Validates `environment` and returns the settings. Throws an error naming each bad variable. */
export function readSettings(environment) {
  const { value: variables, error } = environmentSchema.validate(
    { ...environment },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) {
    throw new OperatorError(`Invalid settings: ${error.message}. See .env.example.`);
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    trustedProxies: listTrustedProxies(variables),
    mediaDirectory: path.resolve(variables.MEDIA_DIR),
    logLevel: variables.LOG_LEVEL,
    marketplaceNames: splitList(variables.MARKETPLACES),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    termsUrl: variables.TERMS_URL,
    privacyUrl: variables.PRIVACY_URL,
    contactUrl: variables.CONTACT_URL,
    appleTeamId: variables.APPLE_TEAM_ID,
    iosBundleId: variables.IOS_BUNDLE_ID,
    androidPackage: variables.ANDROID_PACKAGE,
    androidCertFingerprints: splitList(variables.ANDROID_CERT_FINGERPRINTS),
    apnsKeyFile: variables.APNS_KEY_FILE,
    apnsKeyId: variables.APNS_KEY_ID,
    apnsEnvironment: variables.APNS_ENVIRONMENT,
    vapidPublicKey: variables.VAPID_PUBLIC_KEY,
    vapidPrivateKey: variables.VAPID_PRIVATE_KEY,
    vapidSubject: variables.VAPID_SUBJECT,
    webPushHosts: splitList(variables.WEB_PUSH_HOSTS),
  };
}
