import { useState } from 'react';

/**
 * `runWithRecentSignIn(action)` runs `action`. If the server wants a recent sign-in, it sets `prompt`
 * to the props of a `ReauthenticationDialog`, and runs `action` again unless the user cancels.
 */
export function useReauthentication() {
  const [prompt, setPrompt] = useState(null);

  const runWithRecentSignIn = async (action) => {
    try {
      await action();
    } catch (error) {
      if (error.code !== 'reauthentication_required') {
        throw error;
      }
      const isConfirmed = await new Promise((resolve) => setPrompt({ onResult: resolve }));
      setPrompt(null);
      if (isConfirmed) {
        await action();
      }
    }
  };

  return { runWithRecentSignIn, prompt };
}
