// Only Android lets the user exempt an app from saving power.
export const battery = { isRestricted: async () => false, openSettings: null };
