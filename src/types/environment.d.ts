// Expo replaces EXPO_PUBLIC_ variables with their values at build time.
declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };
