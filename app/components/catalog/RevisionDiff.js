export { default } from '../revisions/RevisionDiff.js';
