const LOCAL_HOUR = 10;

/** Returns a fixed-offset time zone in which `now` is between 10 and 11 am. */
export function getMorningTimeZone(now) {
  const offsetHours = ((LOCAL_HOUR - now.getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
