import * as z from 'zod';

/** 32 bytes in base64. */
export const keyText = z.base64().length(44);

export const vaultReply = z.object({
  keyPublic: keyText.nullable(),
  formerKeys: z.array(keyText),
});

export const claimRequest = z.object({ keyPublic: keyText });

export const startOverRequest = z.object({
  keyPublic: keyText,
  replaces: keyText,
  // The access token of a sign-in made moments ago.
  freshToken: z.string().max(1000),
});
