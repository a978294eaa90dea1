const firstPort = Number(process.env.E2E_PORT ?? 4500);

export const API_PORT = String(firstPort);
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_PORT = String(firstPort + 1);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `millrace_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

export const TABLET = { width: 1194, height: 834 };
export const PHONE = { width: 390, height: 844 };
