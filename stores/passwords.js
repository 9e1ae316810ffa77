import { create } from 'zustand';

/** The passwords that have opened a PDF since launch. They are in memory only. */
export const usePasswords = create(() => ({ typed: [] }));

export const rememberPassword = (password) =>
  usePasswords.setState(({ typed }) => ({ typed: [password, ...typed] }));

export const forgetPasswords = () => usePasswords.setState({ typed: [] });
