const OPENABLE_URL = /^(?:https?:\/\/|tel:|mailto:)\S/i;

/** Whether `url` has a scheme that the app may open: http, https, tel or mailto. */
export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL.test(url);
}
