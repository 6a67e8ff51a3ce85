// In a browser the refresh credential is an httpOnly cookie, which scripts never handle.

export const readCredential = async () => null;

export const saveCredential = async () => {};

export const forgetCredential = async () => {};
