/** Takes an account through the vault's setup, if it needs it, and gives the recovery code. */
export const setUpVault = async ({ vault }) => {
  if (vault.getState().status === 'new') {
    await vault.setUp();
    await vault.confirmNoted();
  }
  return vault.getState().recoveryCode;
};
