import { refusals, routes } from '@group-savings/core';
import { AxiosError } from 'axios';

import { http } from '@/services/api';

export const member = {
  id: '00000000-0000-4000-8000-000000000001',
  nickname: 'Saver',
  email: 'saver@example.com',
  phone: null,
  name: 'Test Member',
  verified: true,
  operator: false,
  bankAccount: { bank: '088', number: '110123456789' },
  virtualAccountNo: '56200000000017',
  virtualAccountBank: '088',
  pointBalance: 0,
  status: 'active',
  createdAt: '2027-01-04T09:00:00+09:00',
  walletBalance: 0,
  prepaidCredit: 0,
  arrears: 0,
};

export const service = {
  now: '2027-02-01T10:00:00+09:00',
  clockRuns: false,
  sandbox: true,
  supportPhone: null,
};

class Failure {
  response;
  constructor(response?) {
    this.response = response;
  }
}

/** An answer that refuses, with any `details` or `fieldCodes`. */
export function refusal(code, extra = {}) {
  const { status, en } = refusals[code];
  return new Failure({ status, data: { code, message: en, ...extra } });
}

/** An answer that never arrives. */
export const unreachable = new Failure();

function findRoute({ method, url }) {
  const matches = Object.entries(routes).flatMap(([name, route]) => {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    return match && route.method === method.toUpperCase()
      ? [{ name, params: match.groups && { ...match.groups } }]
      : [];
  });
  return matches.find(({ params }) => !params) ?? matches[0];
}

/** Answers the app's HTTP calls by route name, and records them. */
export function answerWith(given = {}) {
  const answers = { getMe: member, getService: service, ...given };
  const received = [];

  http.defaults.adapter = async (config) => {
    const { name, params } = findRoute(config);
    const input = { params, query: config.params, body: config.data && JSON.parse(config.data) };
    received.push({ name, input, headers: config.headers });

    const answer = name in answers ? answers[name] : refusal('not_found');
    const data = await (typeof answer === 'function' ? answer(input, config.headers) : answer);
    if (data instanceof Failure)
      throw new AxiosError('Failed', undefined, config, {}, data.response);
    return { status: 200, data, headers: {}, config };
  };

  const to = (name) => received.filter((request) => request.name === name);
  return {
    answers,
    calls: (name) => to(name).map(({ input }) => input),
    headers: (name) => to(name).map(({ headers }) => headers),
  };
}
