/** Where `npm run dev` listens. */
export const DEV_PORTS = {
  api: 4000,
  httpLogger: 4001,
  myChron: 4002,
  smtp: 4003,
  inbox: 4004,
  expo: 8081,
};

export type Ports = typeof DEV_PORTS;

/** Port 0 asks the system for a free one. */
export const FREE_PORTS: Ports = { api: 0, httpLogger: 0, myChron: 0, smtp: 0, inbox: 0, expo: 0 };
