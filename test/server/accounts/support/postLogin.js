export function postLogin(server, login, password) {
  return server.guest.post('/auth/login', { login, password });
}
