export const PORTS = { app: 8081, server: 4000, pbx: 5066 };
