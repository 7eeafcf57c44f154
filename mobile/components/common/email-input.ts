/** Spread onto a text field that takes an e-mail address. */
export const emailInput = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
