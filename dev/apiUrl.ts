// The preview listens three ports above its API.
export const API_URL = `http://127.0.0.1:${Number(window.location.port) - 3}`;
