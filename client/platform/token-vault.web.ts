import type { TokenVault } from "./token-vault";

const KEY = "session-token";

// Tabs share one storage, so when one signs in or out the others must not go on as the old account.
window.addEventListener("storage", (event) => {
  if (event.key === KEY) window.location.reload();
});

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
