export { default } from '../notifications/PushRegistration.js';
