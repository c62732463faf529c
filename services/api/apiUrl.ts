/** Returns null unless `url` is https, so that a release never sends credentials in clear text. */
export function parseReleaseApiUrl(url: string | undefined): string | null {
  return url?.trim().match(/^https:\/\/\S+$/i)?.[0] ?? null;
}
