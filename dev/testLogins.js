const PASSWORD = 'warm-phosphor-240p';

function createLogin(username, role, homePostalCode) {
  return { username, email: `${username}@example.com`, password: PASSWORD, role, homePostalCode };
}

export const TEST_LOGINS = [
  createLogin('rgb_rosa', 'user', '60614'),
  createLogin('tube_theo', 'user', '53202'),
  createLogin('mod_morgan', 'moderator', '11211'),
];
