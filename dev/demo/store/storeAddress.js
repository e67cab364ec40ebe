export const DEMO_STORE_PORT = Number(process.env.STORE_PORT ?? 4100);
export const DEMO_STORE_URL = `http://127.0.0.1:${DEMO_STORE_PORT}`;
