const DEV_SERVER_PORT = 8080;

/** On a phone `localhost` is the phone, so the server is looked for on Metro's host. */
export function getDevApiUrl(metroHost: string): string {
  const hostname = metroHost.replace(/:\d+$/, '');
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_SERVER_PORT}`;
}
