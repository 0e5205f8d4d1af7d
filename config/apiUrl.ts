const API_URL_PATTERN = /^(https:\/\/[^\s/?#@]+)(\/api\/v1)?\/?$/;

/** Returns the server's origin. Throws unless it is HTTPS, as release builds block plain HTTP. */
export function parseApiUrl(value: string | undefined): string {
  const origin = API_URL_PATTERN.exec(value?.trim() ?? '')?.[1];
  if (!origin) {
    throw new Error(
      'A production build needs EXPO_PUBLIC_API_URL to be the HTTPS origin of the server, such as ' +
        `https://otklik.example.org; it is ${value ? `"${value}"` : 'not set'}.`,
    );
  }
  return origin;
}
