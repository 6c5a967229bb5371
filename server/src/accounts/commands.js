import { OperatorError } from '../operatorError.js';
import { findUserByLogin, updateRole } from './userQueries.js';

async function makeModerator({ database }, { positionals: [username] }) {
  const user = await findUserByLogin(database, username.trim().toLowerCase());
  if (!user) {
    throw new OperatorError(`No account has the username "${username}". Sign up in the app first.`);
  }
  await updateRole(database, user.id, 'moderator');
  console.log(`${user.username} is now a moderator.`);
}

export const accountCommands = [
  {
    name: 'make-moderator',
    parameters: ['USERNAME'],
    description: 'Give an existing account the moderator role',
    run: makeModerator,
  },
];
