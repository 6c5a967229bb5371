export { default } from '../setDetail/SetDetailScreen.js';
