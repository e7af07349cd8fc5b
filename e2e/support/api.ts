// Arranges test data through the real API and the dev entry's controls.
import { getLanguage } from '@/i18n';

import { API_URL } from './addresses';

export const RIYADH = { latitude: 24.68773, longitude: 46.72185 };

export const LOGINS = {
  owner: '+966500000001',
  premiumOwner: '+966500000002',
  clinic: '+966500000003',
  boarding: '+966500000004',
  shop: '+966500000005',
  courier: '+966500000006',
  moderator: '+966500000007',
};

/** Sends a JSON request as `user`, or signed out, and returns the body. Throws unless it is 2xx. */
export async function callApi(user, method, path, body?) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': getLanguage(),
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export function callControl(path, body = {}) {
  return callApi(null, 'POST', `/dev${path}`, body);
}

/** Creates a user. Options: role, name, isPremium, walletMinor. Returns {token, userId, identifier}. */
export function createUser(options = {}) {
  return callControl('/sessions', { language: getLanguage(), ...options });
}

/** Signs in to a seeded account. Only tests that change nothing use one. */
export function getSeededUser(login: keyof typeof LOGINS) {
  return createUser({ identifier: LOGINS[login] });
}

export function createPet(owner, attributes = {}) {
  return callApi(owner, 'POST', '/pets', { name: 'Mishmish', species: 'cat', ...attributes });
}

/** Returns a random point in the Empty Quarter, far from the seeded providers. */
export function createRemotePoint() {
  return { latitude: 18 + Math.random() * 4, longitude: 47 + Math.random() * 7 };
}

/**
 * Creates an always-open clinic with one 200.00 service, at a remote point.
 * `provider` and `service` override model attributes, in snake case.
 */
export async function createProvider({ provider = {}, service = {} } = {}) {
  const user = await createUser({ role: 'provider' });
  const point = createRemotePoint();
  const ids = await callControl('/providers', {
    userId: user.userId,
    provider: { ...point, ...provider },
    service,
  });
  return { ...user, ...ids, point };
}

/** Sends a scheduled task to the Celery worker. Poll for its effect. */
export function enqueueJob(name) {
  return callControl(`/jobs/${name}`);
}

export async function readLatestCode(recipient) {
  const { items } = await callApi(
    null,
    'GET',
    `/dev/outbox?recipient=${encodeURIComponent(recipient)}`,
  );
  return items[0].body.match(/\d{6}/)[0];
}
