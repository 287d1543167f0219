export const TEST_LOGIN = {
  email: 'demo@example.com',
  password: 'streams-of-water',
  displayName: 'Demo',
};
